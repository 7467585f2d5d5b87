import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../store/hooks';
import type { Task } from '../../types/task';
import { formatDuration, joinDetails } from '../../utils/formats';
import { selectTasks } from './selectors';
import { isOpen } from './taskIndex';

/** How much there is to a task: "10 min · Light", or for a parent "2 steps to go". */
export function useTaskSize(task: Task): string {
  const { t } = useTranslation();
  const count = useAppSelector(
    (state) => selectTasks(state).stepsOf(task.id).filter(isOpen).length,
  );
  if (task.isContainer) return count > 0 ? t('tasks.stepsToGo', { count }) : t('tasks.noStepsToGo');
  const showsEffort = isOpen(task) && task.startTime === null;
  return joinDetails(
    formatDuration(task.durationMin),
    showsEffort && t(`tasks.efforts.${task.effort}`),
  );
}

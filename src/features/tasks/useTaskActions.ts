import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { IconName } from '../../components/Icon';
import { useRun } from '../../components/useRun';
import { useAppSelector } from '../../store/hooks';
import { selectDayStartHour, selectToday } from '../../store/selectors';
import type { Command } from '../../store/store';
import type { Task } from '../../types/task';
import { isPlannedFor } from '../../utils/plannerDay';
import { selectIsFocusing } from '../focus/selectors';
import { finishTask, moveToToday, moveToTop, planTasks, reopenTask } from './commands';
import { canReopen } from './finish';
import { SOMEDAY } from './plan';
import { isOpen } from './taskIndex';
import { useLetGo } from './useLetGo';

const ICONS = {
  done: 'check',
  tried: 'sprout',
  reopen: 'undo',
  today: 'sun',
  plan: 'calendar',
  gentle: 'feather',
  breakDown: 'steps',
  addSteps: 'steps',
  focus: 'timer',
  edit: 'pencil',
  toTop: 'toTop',
  toBasket: 'basket',
  someday: 'basket',
  letGo: 'wind',
} satisfies Record<string, IconName>;

// A screen that is open already is gone back to, since iOS cannot reorder its modals.
const BACK_IF_OPEN = { pop: true };

export type TaskActionName = keyof typeof ICONS;
type TaskAction = { name: TaskActionName; icon: IconName; label: string; run: () => void };

/**
 * All that can be done to a task just now. The menu, the swipe and the screen reader share it.
 * `leave` is called as an action goes ahead.
 */
export function useTaskActions(task: Task, leave?: () => void): TaskAction[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useAppSelector(selectToday);
  const dayStartHour = useAppSelector(selectDayStartHour);
  const isFocusing = useAppSelector(selectIsFocusing);
  const run = useRun();
  const letGo = useLetGo();

  function action(name: TaskActionName, effect: () => void): TaskAction {
    return { name, icon: ICONS[name], label: t(`tasks.actions.${name}`), run: effect };
  }
  function leaving(name: TaskActionName, effect: () => void): TaskAction {
    return action(name, () => {
      leave?.();
      effect();
    });
  }
  const running = (name: TaskActionName, command: () => Command) =>
    leaving(name, () => run(command()));

  const taskId = task.id;
  const isOnToday = isPlannedFor(today, dayStartHour)(task);
  const edit = leaving('edit', () => navigation.navigate('TaskEditor', { taskId }, BACK_IF_OPEN));
  const split = leaving(task.isContainer ? 'addSteps' : 'breakDown', () =>
    navigation.navigate('BreakDown', { taskId }, BACK_IF_OPEN),
  );

  const actions = isOpen(task)
    ? [
        running('done', () => finishTask(task, 'done')),
        running('tried', () => finishTask(task, 'tried')),
        !isOnToday && running('today', () => moveToToday([task])),
        leaving('plan', () => navigation.navigate('Plan', { taskIds: [taskId] }, BACK_IF_OPEN)),
        leaving('gentle', () => navigation.navigate('MakeGentle', { taskId }, BACK_IF_OPEN)),
        split,
        !isFocusing && leaving('focus', () => navigation.navigate('FocusSetup', { taskId })),
        edit,
        task.startTime === null && running('toTop', () => moveToTop(task)),
        (task.date !== null || task.returned) &&
          running(task.date === today || task.startTime ? 'toBasket' : 'someday', () =>
            planTasks([task], SOMEDAY),
          ),
        action('letGo', () => letGo([task], leave)),
      ]
    : [
        canReopen(task, today) && running('reopen', () => reopenTask(task)),
        task.isContainer && split,
        edit,
      ];

  return actions.filter((offered) => offered !== false);
}

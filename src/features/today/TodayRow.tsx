import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector, useFormats } from '../../store/hooks';
import type { Task } from '../../types/task';
import { formatDuration } from '../../utils/formats';
import { TaskFamily } from '../tasks/TaskFamily';
import { selectUpNext } from './selectors';
import { SwipeActions } from './SwipeActions';

type Props = { task: Task; timed: boolean };

export const TodayRow = memo(function TodayRow({ task, timed }: Props) {
  const { t } = useTranslation();
  const formats = useFormats();
  const minutesAway = useAppSelector((state) => {
    const upNext = selectUpNext(state);
    return upNext?.id === task.id ? upNext.minutes : null;
  });

  // The key keeps a swiped-open row from being recycled for another task.
  return (
    <TaskFamily
      key={task.id}
      task={task}
      when={timed && task.startTime ? formats.time(task.startTime) : undefined}
      highlight={
        minutesAway === null
          ? undefined
          : t('today.startsIn', { length: formatDuration(minutesAway) })
      }
      startsUnfolded
      Gesture={SwipeActions}
    />
  );
});

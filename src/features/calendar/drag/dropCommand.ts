import { t } from '../../../i18n';
import type { Command } from '../../../store/store';
import type { Plan, Task } from '../../../types/task';
import { formatDuration } from '../../../utils/formats';
import { toTime } from '../../../utils/times';
import { changeTasks } from '../../tasks/changeTasks';
import { planTasks } from '../../tasks/commands';
import { edited } from '../../tasks/edit';
import { SOMEDAY } from '../../tasks/plan';
import type { Target } from './targets';

export type Drag = { task: Task; fromDrawer: boolean; target: Target };

function move(task: Task, plan: Plan): Command | null {
  const isSame = plan.date === task.date && plan.startTime === task.startTime;
  return isSame ? null : planTasks([task], plan);
}

/** What letting go does. Null if the task stays as it is. */
export function dropCommand({ task, fromDrawer, target }: Drag): Command | null {
  switch (target.kind) {
    case 'slot':
      return move(task, { date: target.day, startTime: toTime(target.start) });
    case 'day':
      return move(task, { date: target.day, startTime: task.startTime });
    case 'anyTime':
      return move(task, { date: target.day, startTime: null });
    case 'basket':
      return fromDrawer ? null : move(task, SOMEDAY);
    case 'length': {
      const { durationMin } = target;
      if (durationMin === task.durationMin) return null;
      const message = t('calendar.resized', {
        title: task.title,
        length: formatDuration(durationMin),
      });
      return changeTasks((input) => edited(input, task.id, { durationMin }), message);
    }
    case 'past':
      return async () => ({ message: t('calendar.pastDay') });
    case 'nowhere':
      return null;
  }
}

import type { Instant } from '../../types/time';
import { momentAt } from '../../utils/plannerDay';
import { finished } from '../tasks/finish';
import type { TaskChange, TaskInput } from '../tasks/taskIndex';

export function linked({ tasks }: TaskInput, id: string, reminderId: string): TaskChange {
  const task = tasks.get(id);
  return task ? { save: [{ ...task, externalReminderId: reminderId }] } : {};
}

export function unlinked({ tasks }: TaskInput, ids: string[]): TaskChange {
  const present = ids.flatMap((id) => tasks.get(id) ?? []);
  return { save: present.map((task) => ({ ...task, externalReminderId: null })) };
}

/** The reminder goes off too, and out of the remembered plan, so that it is not made again. */
export function deletedOutside({ tasks }: TaskInput, id: string): TaskChange {
  const task = tasks.get(id);
  if (!task) return {};
  return {
    save: [{ ...task, externalReminderId: null, reminderOn: false, lastReminderOn: false }],
  };
}

/** The link goes in the same change as the tick, so the tick can never be read a second time. */
export function tickedOutside(input: TaskInput, id: string, at: Instant | null): TaskChange {
  const { tasks, now } = input;
  // The tick may come from another device, whose clock is ahead.
  const instant = Math.min(at ?? now.instant, now.instant);
  const day = momentAt(instant, now.timeZone, now.dayStartHour).today;
  const { save = [] } = finished(input, [id], 'done', { instant, day });
  const task = save.find((saved) => saved.id === id) ?? tasks.get(id);
  if (!task) return {};
  const steps = save.filter((saved) => saved.id !== id);
  return { save: [...steps, { ...task, externalReminderId: null }] };
}

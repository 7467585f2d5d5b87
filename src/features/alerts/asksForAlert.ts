import type { State } from '../../store/store';
import type { Change } from '../../types/change';
import type { FocusSession } from '../../types/focusSession';
import type { Routine } from '../../types/routine';
import type { Task } from '../../types/task';
import { selectTask } from '../tasks/selectors';

function turnsReminderOn(before: State, task: Task): boolean {
  const previous = selectTask(before, task.id);
  // A corrected clock gives a reminder back at launch, without the user asking for it.
  const hadReminder = previous?.returned ? previous.lastReminderOn : previous?.reminderOn;
  return task.reminderOn && !hadReminder;
}

function givesRoutineTime(before: State, routine: Routine): boolean {
  const previous = before.routines.find(({ id }) => id === routine.id);
  return routine.timeOfDay !== null && routine.timeOfDay !== previous?.timeOfDay;
}

function startsFocus(before: State, session: FocusSession): boolean {
  return !before.focusSessions.some(({ id }) => id === session.id);
}

/** Whether a change shows that the user wants an alert, which is the moment to ask permission. */
export function asksForAlert(before: State, { tasks, routines, focusSessions }: Change): boolean {
  return Boolean(
    tasks?.save?.some((task) => turnsReminderOn(before, task)) ||
    routines?.save?.some((routine) => givesRoutineTime(before, routine)) ||
    focusSessions?.save?.some((session) => startsFocus(before, session)),
  );
}

import type { Reminder, ReminderDraft, RemindersService } from '../../services/reminders';
import { commit } from '../../store/commit';
import type { State, Thunk } from '../../store/store';
import { instantAt } from '../../utils/wallClock';
import { hasReminder } from '../alerts/hasReminder';
import { applyTaskRule, type TaskRule } from '../tasks/changeTasks';
import { selectTask } from '../tasks/selectors';
import { deletedOutside, linked, tickedOutside } from './links';

function commitRule(rule: TaskRule): Thunk {
  return commit((input) => ({ tasks: applyTaskRule(input, rule) }));
}

function wantedReminder(state: State, taskId: string): ReminderDraft | undefined {
  const task = selectTask(state, taskId);
  if (!state.settings.remindersSync || !task || !hasReminder(task)) return undefined;
  return {
    id: task.externalReminderId,
    listId: state.settings.remindersListId,
    title: task.title,
    notes: task.notes,
    dueAt: instantAt({ date: task.date, time: task.startTime }, state.now.timeZone),
  };
}

function isInOtherList(reminder: Reminder, { listId }: ReminderDraft): boolean {
  return listId !== null && reminder.listId !== listId;
}

function matches(reminder: Reminder, { title, notes, dueAt }: ReminderDraft): boolean {
  return reminder.title === title && reminder.notes === notes && reminder.dueAt === dueAt;
}

function createReminder(reminders: RemindersService, taskId: string): Thunk {
  return async (dispatch, getState) => {
    const wanted = wantedReminder(getState(), taskId);
    if (!wanted) return;
    const reminderId = await reminders.upsert(wanted);
    try {
      await dispatch(commitRule((input) => linked(input, taskId, reminderId)));
    } finally {
      // If the write failed or the task has gone meanwhile, nothing would ever remove it.
      const isLinked = selectTask(getState(), taskId)?.externalReminderId === reminderId;
      if (!isLinked) await reminders.remove(reminderId);
    }
  };
}

function followReminder(reminders: RemindersService, taskId: string, reminderId: string): Thunk {
  return async (dispatch, getState) => {
    const reminder = await reminders.get(reminderId);
    // A Restore may have replaced the task during the read.
    if (selectTask(getState(), taskId)?.externalReminderId !== reminderId) return;
    const wanted = wantedReminder(getState(), taskId);

    if (reminder?.completed) {
      await dispatch(commitRule((input) => tickedOutside(input, taskId, reminder.completedAt)));
    } else if (!reminder && getState().settings.remindersSync) {
      await dispatch(commitRule((input) => deletedOutside(input, taskId)));
    } else if (!reminder || !wanted || isInOtherList(reminder, wanted)) {
      await dispatch(commitRule((input) => linked(input, taskId, null)));
    } else if (!matches(reminder, wanted)) {
      await reminders.upsert(wanted);
    }
  };
}

/**
 * Takes a task and its reminder one step towards agreeing. A step that commits brings the task
 * here again, which is how a reminder unlinked from the old list is made anew in the chosen one.
 */
export function syncTask(reminders: RemindersService, taskId: string): Thunk {
  return (dispatch, getState) => {
    const reminderId = selectTask(getState(), taskId)?.externalReminderId;
    return dispatch(
      reminderId
        ? followReminder(reminders, taskId, reminderId)
        : createReminder(reminders, taskId),
    );
  };
}

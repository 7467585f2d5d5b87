import type { Reminder, ReminderDraft, RemindersService } from '../../services/reminders';
import type { State, Thunk } from '../../store/store';
import { instantAt } from '../../utils/wallClock';
import { hasReminder } from '../alerts/hasReminder';
import { changeSettings } from '../settings/commands';
import { commitTaskRule } from '../tasks/changeTasks';
import { selectTask } from '../tasks/selectors';
import { deletedOutside, linked, tickedOutside, unlinked } from './links';

function linkOf(state: State, taskId: string): string | null {
  return selectTask(state, taskId)?.externalReminderId ?? null;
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

/** Unless the default list is known by its id, losing it would look like deleting each reminder. */
function rememberListOf(reminders: RemindersService, reminderId: string): Thunk {
  return async (dispatch, getState) => {
    const reminder = await reminders.get(reminderId);
    const { remindersSync, remindersListId } = getState().settings;
    if (reminder && remindersSync && remindersListId === null) {
      await dispatch(changeSettings({ remindersListId: reminder.listId }));
    }
  };
}

function createReminder(reminders: RemindersService, taskId: string): Thunk {
  return async (dispatch, getState) => {
    const wanted = wantedReminder(getState(), taskId);
    if (!wanted) return;
    const reminderId = await reminders.upsert(wanted);
    try {
      await dispatch(commitTaskRule((input) => linked(input, taskId, reminderId)));
    } finally {
      // If the write failed or the task has gone meanwhile, nothing would ever remove it.
      if (linkOf(getState(), taskId) !== reminderId) await reminders.remove(reminderId);
    }
    if (wanted.listId === null) await dispatch(rememberListOf(reminders, reminderId));
  };
}

/** Acts on what the reminder says, and resolves to true if all it needs is to be unlinked. */
function followReminder(
  reminders: RemindersService,
  taskId: string,
  reminderId: string,
): Thunk<boolean> {
  return async (dispatch, getState) => {
    const reminder = await reminders.get(reminderId);
    // A Restore may have replaced the task during the read.
    if (linkOf(getState(), taskId) !== reminderId) return false;
    const wanted = wantedReminder(getState(), taskId);

    if (reminder?.completed) {
      await dispatch(commitTaskRule((input) => tickedOutside(input, taskId, reminder.completedAt)));
    } else if (!reminder && getState().settings.remindersSync) {
      await dispatch(commitTaskRule((input) => deletedOutside(input, taskId)));
    } else if (!reminder || !wanted || isInOtherList(reminder, wanted)) {
      return true;
    } else if (!matches(reminder, wanted)) {
      await reminders.upsert(wanted);
    }
    return false;
  };
}

/**
 * Takes each task and its reminder one step towards agreeing. A step that commits brings the task
 * here again, which is how a reminder unlinked from the old list is made anew in the chosen one.
 */
export function syncTasks(reminders: RemindersService, taskIds: string[]): Thunk {
  return async (dispatch, getState) => {
    const toUnlink: string[] = [];
    for (const id of taskIds) {
      const reminderId = linkOf(getState(), id);
      if (reminderId === null) {
        await dispatch(createReminder(reminders, id)).catch(() => undefined);
      } else if (await dispatch(followReminder(reminders, id, reminderId)).catch(() => false)) {
        toUnlink.push(id);
      }
    }
    await dispatch(commitTaskRule((input) => unlinked(input, toUnlink)));
  };
}

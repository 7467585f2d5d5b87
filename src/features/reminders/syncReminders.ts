import { isAnyOf } from '@reduxjs/toolkit';
import { Mutex } from 'async-mutex';
import { clearLink, forgetOrphan, readLinkedTaskIds, readOrphanIds } from '../../db/reminderLinks';
import type { RemindersService } from '../../services/reminders';
import { cameToFront, committed, isFirstLoad, loaded } from '../../store/events';
import type { Listener, State, Thunk } from '../../store/store';
import type { Task } from '../../types/task';
import { hasReminder } from '../alerts/hasReminder';
import { selectTask } from '../tasks/selectors';
import { stopSyncIfBlocked } from './commands';
import { syncTasks } from './syncTasks';

const ignore = () => undefined;

/** A task that was finished while Reminders was out of reach may have left the store since. */
function unlinkOldTasks(): Thunk {
  return (_, getState, { db }) =>
    db.queue(async (sql) => {
      for (const id of await readLinkedTaskIds(sql)) {
        if (!selectTask(getState(), id)) await clearLink(sql, id);
      }
    });
}

function removeOrphans(reminders: RemindersService): Thunk {
  return async (_dispatch, _getState, { db }) => {
    async function remove(id: string): Promise<void> {
      await reminders.remove(id);
      await db.queue((sql) => forgetOrphan(sql, id));
    }
    for (const id of await db.queue(readOrphanIds)) await remove(id).catch(ignore);
  };
}

/** `saved` narrows it to the tasks of one change. */
function sync(reminders: RemindersService, saved?: Task[]): Thunk {
  return async (dispatch, getState) => {
    const { remindersSync } = getState().settings;
    const ids = (saved ?? getState().tasks)
      .filter((task) => task.externalReminderId !== null || (remindersSync && hasReminder(task)))
      .map((task) => task.id);
    // A refusal is explained when a task first needs its reminder, which is when it matters.
    if (ids.length > 0) {
      if (remindersSync) await dispatch(stopSyncIfBlocked(reminders));
      await dispatch(syncTasks(reminders, ids));
    }
    await dispatch(unlinkOldTasks());
    await dispatch(removeOrphans(reminders));
  };
}

function syncsAlike({ settings: a }: State, { settings: b }: State): boolean {
  return a.remindersSync === b.remindersSync && a.remindersListId === b.remindersListId;
}

/** Keeps tasks and device reminders in line. What fails is tried again on the next foreground. */
export const syncReminders: Listener = (startListening) => {
  const turns = new Mutex();

  startListening({
    matcher: isAnyOf(loaded, committed, cameToFront),
    effect: async (action, { dispatch, getState, getOriginalState, extra: { reminders } }) => {
      if (isFirstLoad(action, getOriginalState())) return;
      const isSave = committed.match(action) && syncsAlike(getOriginalState(), getState());
      if (!reminders || (isSave && !action.payload.tasks)) return;
      const saved = isSave ? (action.payload.tasks?.save ?? []) : undefined;
      await turns.runExclusive(() => dispatch(sync(reminders, saved))).catch(ignore);
    },
  });
};

// The package's main entry has the same calls, but there they always reject.
import {
  createReminderAsync,
  deleteReminderAsync,
  EntityTypes,
  getCalendarsAsync,
  getReminderAsync,
  requestRemindersPermissionsAsync,
  updateReminderAsync,
} from 'expo-calendar/legacy';
import type { Instant } from '../types/time';

export type ReminderList = { id: string; title: string };

/** A task as the Reminders app should show it. */
export type ReminderDraft = {
  /** Null makes a new reminder. */
  id: string | null;
  /** Where a new reminder goes; null is the phone's default list. An existing one cannot move. */
  listId: string | null;
  title: string;
  notes: string;
  dueAt: Instant;
};

/** A reminder as it is on the phone, where the user may have changed it. */
export type Reminder = {
  listId: string | null;
  title: string;
  notes: string;
  dueAt: Instant | null;
  completed: boolean;
  completedAt: Instant | null;
};

/** Without permission, every call but `requestPermission` rejects. */
export type RemindersService = {
  /** The phone asks only once; after that this just tells the answer. */
  requestPermission(): Promise<boolean>;
  /** The lists that can be written to. */
  list(): Promise<ReminderList[]>;
  /** Resolves to the reminder's id. */
  upsert(draft: ReminderDraft): Promise<string>;
  /** Null only if the reminder has been deleted. */
  get(id: string): Promise<Reminder | null>;
  /** A reminder that has already gone counts as removed. */
  remove(id: string): Promise<void>;
};

function nullIfMissing(error: { code?: string }): null {
  if (error.code === 'ERR_REMINDER_NOT_FOUND') return null;
  throw error;
}

function toInstant(date: string | Date | undefined): Instant | null {
  return date ? new Date(date).getTime() : null;
}

/** iOS only. */
export const phoneReminders: RemindersService = {
  requestPermission: async () => (await requestRemindersPermissionsAsync()).granted,
  async list() {
    const lists = await getCalendarsAsync(EntityTypes.REMINDER);
    return lists.filter((list) => list.allowsModifications).map(({ id, title }) => ({ id, title }));
  },
  upsert({ id, listId, title, notes, dueAt }) {
    // No alarm, as Soak's own alert rings. No `completed`, which would undo a tick made outside.
    const details = { title, notes, startDate: new Date(dueAt), dueDate: new Date(dueAt) };
    return id === null ? createReminderAsync(listId, details) : updateReminderAsync(id, details);
  },
  async get(id) {
    const reminder = await getReminderAsync(id).catch(nullIfMissing);
    if (!reminder) return null;
    return {
      listId: reminder.calendarId ?? null,
      title: reminder.title ?? '',
      notes: reminder.notes ?? '',
      dueAt: toInstant(reminder.dueDate),
      completed: reminder.completed ?? false,
      completedAt: toInstant(reminder.completionDate),
    };
  },
  async remove(id) {
    await deleteReminderAsync(id).catch(nullIfMissing);
  },
};

import type { ClockService } from '../../src/services/clock';
import type { Reminder, ReminderList, RemindersService } from '../../src/services/reminders';

type Options = { clock: ClockService; allowed: boolean };

const DEFAULT_LIST: ReminderList = { id: 'reminders', title: 'Reminders' };

/** The Reminders app in memory, with the things that a person can do there. */
export function createRemindersStandIn({ clock, allowed }: Options) {
  const reminders = new Map<string, Reminder>();
  let lists = [DEFAULT_LIST, { id: 'home', title: 'Home' }, { id: 'work', title: 'Work' }];
  let permitted = allowed;
  let made = 0;

  function checkPermission(): void {
    if (!permitted) throw new Error('Reminders permission is required.');
  }

  function change(id: string, fields: Partial<Reminder>): void {
    const reminder = reminders.get(id);
    if (!reminder) throw new Error(`There is no reminder ${id}.`);
    reminders.set(id, { ...reminder, ...fields });
  }

  const service: RemindersService = {
    requestPermission: async () => permitted,
    async list() {
      checkPermission();
      return lists;
    },
    async upsert({ id, listId, ...fields }) {
      checkPermission();
      if (id !== null) {
        change(id, fields);
        return id;
      }
      const list = listId === null ? DEFAULT_LIST : lists.find((other) => other.id === listId);
      if (!list) throw new Error(`There is no list ${listId}.`);
      const newId = `reminder-${++made}`;
      reminders.set(newId, { ...fields, listId: list.id, completed: false, completedAt: null });
      return newId;
    },
    async get(id) {
      checkPermission();
      return reminders.get(id) ?? null;
    },
    async remove(id) {
      checkPermission();
      reminders.delete(id);
    },
  };

  return {
    ...service,
    all: () => [...reminders].map(([id, reminder]) => ({ id, ...reminder })),
    tick: (id: string) => change(id, { completed: true, completedAt: clock.now() }),
    delete: (id: string) => reminders.delete(id),
    deleteList(listId: string) {
      lists = lists.filter((list) => list.id !== listId);
      for (const [id, reminder] of reminders) if (reminder.listId === listId) reminders.delete(id);
    },
    /** As if the user had changed it in the phone's settings. */
    setAllowed(chosen: boolean) {
      permitted = chosen;
    },
  };
}

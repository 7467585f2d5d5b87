// expo-calendar's own JavaScript runs here, over a double of its CalendarModule.swift.
const NOON = Date.parse('2027-01-11T12:00Z');
const draft = { id: null, listId: 'home', title: 'Dentist', notes: 'Side door', dueAt: NOON };

const stored = new Map();
let granted;

function fail(code) {
  throw Object.assign(new Error(code), { code });
}

function find(id) {
  if (!granted) fail('ERR_MISSION_PERMISSIONS');
  return stored.get(id) ?? fail('ERR_REMINDER_NOT_FOUND');
}

const native = {
  requestRemindersPermissionsAsync: async () => ({ granted }),
  async getCalendarsAsync(type) {
    // Any other type needs the calendar permission too, which Soak never asks for.
    if (type !== 'reminder') fail('ERR_MISSION_PERMISSIONS');
    return [
      { id: 'home', title: 'Home', allowsModifications: true },
      { id: 'theirs', title: 'Theirs', allowsModifications: false },
    ];
  },
  async saveReminderAsync({ id, calendarId, title, notes, ...given }) {
    const reminder = id ? find(id) : { id: `made-${stored.size}`, calendarId, completed: false };
    stored.set(reminder.id, { ...reminder, ...given, title, notes });
    return reminder.id;
  },
  getReminderByIdAsync: async (id) => find(id),
  deleteReminderAsync: async (id) => void stored.delete(find(id).id),
};

const core = jest.requireMock('expo-modules-core');
const { requireNativeModule } = core;
core.requireNativeModule = (name) => (name === 'ExpoCalendar' ? native : requireNativeModule(name));
const { phoneReminders: reminders } = jest.requireActual('./reminders');

beforeEach(() => {
  stored.clear();
  granted = true;
});

it.each([true, false])('tells whether permission is granted: %s', async (answer) => {
  granted = answer;

  expect(await reminders.requestPermission()).toBe(answer);
});

it('offers only the lists that can be written to', async () => {
  expect(await reminders.list()).toEqual([{ id: 'home', title: 'Home' }]);
});

it('reads back what it wrote', async () => {
  const id = await reminders.upsert(draft);

  expect(await reminders.get(id)).toEqual({
    listId: 'home',
    title: 'Dentist',
    notes: 'Side door',
    dueAt: NOON,
    completed: false,
    completedAt: null,
  });
});

it('sets no alarm', async () => {
  const id = await reminders.upsert(draft);

  expect(stored.get(id)).not.toHaveProperty('alarms');
});

it('keeps the notes, and a tick made outside, through an edit', async () => {
  const id = await reminders.upsert(draft);
  Object.assign(stored.get(id), { completed: true, completionDate: '2027-01-11T12:00:00.000Z' });

  await reminders.upsert({ ...draft, id, title: 'Vet' });

  expect(await reminders.get(id)).toMatchObject({
    title: 'Vet',
    notes: 'Side door',
    completed: true,
    completedAt: NOON,
  });
});

it('reads a removed reminder as null', async () => {
  const id = await reminders.upsert(draft);

  await reminders.remove(id);

  expect(await reminders.get(id)).toBeNull();
});

it('counts a reminder that has already gone as removed', async () => {
  await expect(reminders.remove('gone')).resolves.toBeUndefined();
});

it.each(['get', 'remove'])('does not take a refusal of %s for a deleted reminder', async (call) => {
  granted = false;

  await expect(reminders[call]('any')).rejects.toThrow('ERR_MISSION_PERMISSIONS');
});

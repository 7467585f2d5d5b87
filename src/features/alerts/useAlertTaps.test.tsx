import { act, screen } from '@testing-library/react-native';
import { openApp, openAppOn, settle, tap, type } from '../../../test/support/app';
import { aRoutine, aTask, FRIDAY, MONDAY } from '../../../test/support/records';
import { started } from '../focus/timer';

const tasks = [aTask('Dentist', { date: FRIDAY, startTime: '12:00', reminderOn: true })];
const routines = [aRoutine('Stretch', { timeOfDay: '18:00' })];

async function tapAlert({ notifications }, kind) {
  const alert = notifications.scheduled().find(({ subject }) => subject.kind === kind);
  act(() => notifications.tap(alert));
  await settle();
}

it("opens a task's menu", async () => {
  const phone = await openApp({ tasks });

  await tapAlert(phone, 'task');

  expect(screen.getByRole('heading', { name: 'Dentist' })).toBeOnTheScreen();
});

it("opens a task's menu from a cold start, ahead of the day's check-in", async () => {
  const phone = await openApp({ tasks, settings: { checkInSkippedOn: null } });
  screen.unmount();
  await tapAlert(phone, 'task');

  await openAppOn(phone);

  expect(screen.getByRole('heading', { name: 'Dentist' })).toBeOnTheScreen();
});

it('opens Today for a routine', async () => {
  const phone = await openApp({ routines });
  await tap('More', 'tab');

  await tapAlert(phone, 'routine');

  expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
});

it('opens Today for a task that has gone', async () => {
  const phone = await openApp();
  await tap('More', 'tab');

  act(() => phone.notifications.tap({ subject: { kind: 'task', id: 'gone' } }));
  await settle();

  expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
});

it('asks before leaving unsaved words', async () => {
  const phone = await openApp({ routines });
  await tap('Add a task');
  await type('Title', 'Post the parcel');

  await tapAlert(phone, 'routine');

  expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
});

it.each(['focus', 'routine'])('shows the focus run after a tap on a %s alert', async (kind) => {
  const run = started({ id: 'run', taskId: null, plannedMin: 25 }, Date.parse(`${MONDAY}T09:00Z`));
  const phone = await openApp({ tasks, routines, focusSessions: [run] });
  await tapAlert(phone, 'task');

  await tapAlert(phone, kind);

  expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
});

it("gives its task an editor of its own, over another task's", async () => {
  const phone = await openApp({ tasks: [...tasks, aTask('Tax', { date: MONDAY })] });
  await tap('Tax');
  await tap('Edit');

  await tapAlert(phone, 'task');
  await tap('Edit');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Dentist');
});

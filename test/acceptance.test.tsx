import { screen, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { DEFAULT_SETTINGS } from '../src/types/settings';
import { openApp, returnAt, tap, type } from './support/app';
import { dragFromDrawer } from './support/calendar';
import { isRed } from './support/colours';
import { aCheckIn, aRoutine, aRoutineEntry, aTask, MONDAY, SUNDAY } from './support/records';

const HIDDEN_TOO = { includeHiddenElements: true };
const desk = aTask('Tidy desk', { date: MONDAY });
const report = aTask('Write report', { date: MONDAY, durationMin: 60 });

function coloursOnScreen() {
  return screen.UNSAFE_root.findAll((element) => typeof element.type === 'string')
    .flatMap((element) => Object.values(StyleSheet.flatten(element.props.style) ?? {}))
    .filter((value) => String(value).startsWith('#'));
}

it('1. shows an empty Today with no fruit after the welcome and a skipped check-in', async () => {
  await openApp({ settings: DEFAULT_SETTINGS });

  for (const step of ['Next', 'Next', 'Next', 'Continue', 'Skip']) await tap(step);

  expect(screen.getByText("Nothing planned. That's allowed.")).toBeOnTheScreen();
  expect(screen.getByText('0 fruit')).toBeOnTheScreen();
});

it('2. suggests at most 3 tasks on a day with energy 2', async () => {
  await openApp({ checkIns: [aCheckIn(MONDAY, { energy: 2 })] });

  expect(screen.getByText(/at most 3 tasks/)).toBeOnTheScreen();
});

it("3. puts yesterday's open task under Came back, with nothing red", async () => {
  await openApp({ tasks: [aTask('Book the dentist', { date: SUNDAY })] });

  await tap('Basket', 'tab');

  expect(screen.getByRole('button', { expanded: true })).toHaveTextContent('Came back');
  expect(screen.getByText('Book the dentist')).toBeOnTheScreen();
  expect(coloursOnScreen().filter(isRed)).toEqual([]);
});

it('4. gives a fruit for a tried task, and shows the Tried label and icon', async () => {
  await openApp({ tasks: [desk] });

  await tap('Tidy desk');
  await tap('Tried');

  expect(screen.getByText('1 fruit')).toBeOnTheScreen();
  expect(screen.getByText('Tried')).toBeOnTheScreen();
  expect(screen.getByTestId('mark-tried')).toBeOnTheScreen();
});

it('5. makes a task five minutes long and remembers its title', async () => {
  const phone = await openApp({ tasks: [report] });

  await tap('Write report');
  await tap('Make gentle');
  await tap('Just 5 minutes', 'radio');
  await tap('Make it gentle');

  expect(await phone.stored('tasks')).toMatchObject([
    { durationMin: 5, gentleFrom: 'Write report' },
  ]);
});

it('6. finishes a parent with its two steps, for two fruit and not three', async () => {
  const phone = await openApp({ tasks: [report] });
  await tap('Write report');
  await tap('Break down');
  await type('Step 1', 'Outline');
  await type('Step 2', 'Draft');
  await tap('Save the steps');

  await tap('Outline', 'checkbox');
  await tap('Draft');
  await tap('Tried');

  expect((await phone.stored('tasks'))[0]).toMatchObject({ title: 'Write report', status: 'done' });
  expect(screen.getByText('2 fruit')).toBeOnTheScreen();
});

it('7. makes two drafts of a typed ramble, one with a day and time', async () => {
  await openApp();
  await tap('Ramble');

  await type('Your ramble', 'call mum tomorrow at 3pm. tidy desk');
  await tap('Make a plan');

  expect(screen.getAllByRole('checkbox')).toHaveLength(2);
  expect(screen.getByRole('button', { name: /day of Call mum/ })).toHaveTextContent('Tomorrow');
  expect(screen.getByRole('button', { name: /time of Call mum/ })).toHaveTextContent('15:00');
  expect(screen.getByRole('button', { name: /day of Tidy desk/ })).toHaveTextContent('Basket');
});

it('8. counts a fifth time shown up after a day off, with no streak or reset', async () => {
  await openApp({
    routines: [aRoutine('Stretch', { showUpCount: 4 })],
    routineEntries: [6, 7, 8, 9].map((day) => aRoutineEntry('Stretch', `2027-01-0${day}`)),
  });

  await tap('Stretch', 'checkbox');
  await tap('More', 'tab');
  await tap('Routines');

  expect(screen.getByRole('button', { name: 'Stretch' })).toHaveTextContent(/5\s*times shown up/);
  expect(screen.queryByText(/streak|reset/i, HIDDEN_TOO)).toBeNull();
});

it('9. snaps a basket task dropped at 10:07 to 10:00, and takes it out of the basket', async () => {
  const phone = await openApp({ tasks: [aTask('Sketch')] });
  await tap('Calendar', 'tab');

  await dragFromDrawer('Sketch', '10:07');

  expect(await phone.stored('tasks')).toMatchObject([{ date: MONDAY, startTime: '10:00' }]);
  expect(within(screen.getByTestId('zone-drawer')).queryByText('Sketch')).toBeNull();
});

it('10. asks how focus went after 26 minutes in the background, having sent an alert', async () => {
  const phone = await openApp();
  await tap('Focus');
  await tap('Start');

  await returnAt(phone, `${MONDAY}T09:26`);

  for (const name of ['Done', 'Tried', 'Keep going']) {
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  }
  expect(phone.notifications.fired()).toHaveLength(1);
});

it('11. explains a denied reminders permission, turns sync off and saves the task', async () => {
  const phone = await openApp({
    deny: ['reminders'],
    settings: { remindersSync: true },
    tasks: [{ ...desk, startTime: '15:00' }],
  });
  await tap('Tidy desk');
  await tap('Edit');

  await tap('Remind me', 'switch');
  await tap('Save');

  expect(screen.getByText(/isn't allowed to use Reminders/)).toBeOnTheScreen();
  expect(await phone.stored('settings')).toMatchObject([{ remindersSync: false }]);
  expect(await phone.stored('tasks')).toMatchObject([{ reminderOn: true }]);
});

it('12. fades the yuzu in under reduced motion, and counts it', async () => {
  await openApp({ settings: { reducedMotion: true }, tasks: [desk] });

  await tap('Tidy desk', 'checkbox');

  expect(screen.getByTestId('yuzu-fading', HIDDEN_TOO)).toBeOnTheScreen();
  expect(screen.queryByTestId('yuzu-falling', HIDDEN_TOO)).toBeNull();
  expect(screen.getByText('1 fruit')).toBeOnTheScreen();
});

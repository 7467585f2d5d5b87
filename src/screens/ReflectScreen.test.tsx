import { screen } from '@testing-library/react-native';
import { openApp, returnAt, tap, type } from '../../test/support/app';
import {
  aCheckIn,
  aFinishedTask,
  aReflection,
  aRoutine,
  aRoutineEntry,
  aTask,
  MONDAY,
  TUESDAY,
} from '../../test/support/records';
import { reflect } from '../i18n/en/reflect';

const GLAD = "One thing I'm glad about";

async function openReflect(options = {}) {
  const phone = await openApp({ now: `${MONDAY}T21:00`, ...options });
  await tap('Reflect');
  return phone;
}

afterEach(() => jest.spyOn(Math, 'random').mockRestore());

it('shows what was done and tried, and nothing that is still open', async () => {
  await openReflect({
    tasks: [aFinishedTask('Call mum', MONDAY), aTask('Tidy desk', { date: MONDAY })],
    routines: [aRoutine('Stretch')],
    routineEntries: [aRoutineEntry('Stretch', MONDAY, { status: 'tried' })],
  });

  expect(screen.getByText('2 fruit')).toBeOnTheScreen();
  expect(screen.getByText('1 done and 1 tried.')).toBeOnTheScreen();
  expect(screen.getByText('Call mum')).toBeOnTheScreen();
  expect(screen.getByText('Stretch')).toBeOnTheScreen();
  expect(screen.queryByText('Tidy desk')).toBeNull();
});

it("recalls the day's check-in", async () => {
  await openReflect({ checkIns: [aCheckIn(MONDAY, { mood: 3, energy: 2, note: 'Slept badly' })] });

  expect(screen.getByText('You arrived feeling okay, running low.')).toBeOnTheScreen();
  expect(screen.getByText('Slept badly')).toBeOnTheScreen();
});

it('keeps one encouragement for as long as it is open', async () => {
  const random = jest.spyOn(Math, 'random');
  const phone = await openReflect();
  const [shown] = reflect.encouragements.noFruit.filter((line) => screen.queryByText(line));
  random.mockReturnValue(shown === reflect.encouragements.noFruit[0] ? 0.99 : 0);

  await type(GLAD, 'Tea');
  await returnAt(phone, `${MONDAY}T22:00`);

  expect(screen.getByText(shown)).toBeOnTheScreen();
});

it('leads to Today after saving, also when it was opened from More', async () => {
  await openApp();
  await tap('More', 'tab');
  await tap('Reflect');
  await type(GLAD, 'Tea');

  await tap('Save and rest');

  expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
});

it('opens with the note that was saved earlier that day', async () => {
  await openReflect({ reflections: [aReflection(MONDAY, { gladNote: 'Tea' })] });

  expect(screen.getByLabelText(GLAD)).toHaveDisplayValue('Tea');
});

it('says how much to take out of a note that is too long', async () => {
  const phone = await openReflect();
  await type(GLAD, '🍋'.repeat(283));

  await tap('Save and rest');

  expect(screen.getByRole('alert')).toHaveTextContent(/280 characters. Take out 3/);
  expect(await phone.stored('reflections')).toEqual([]);
});

it('keeps the note when the write fails, and saves it on a retry', async () => {
  const phone = await openReflect();
  await type(GLAD, 'Tea');
  phone.sqlite.breakWrites();
  await tap('Save and rest');
  expect(screen.getByRole('alert')).toHaveTextContent(/Your words are still here/);

  phone.sqlite.mendWrites();
  await tap('Try again');

  expect(await phone.stored('reflections')).toMatchObject([{ gladNote: 'Tea' }]);
});

it('asks before closing on an unsaved note', async () => {
  await openReflect();
  await type(GLAD, 'Tea');

  await tap('Close');

  expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
});

describe('left open while the day turns', () => {
  async function leaveOpenOvernight() {
    const phone = await openReflect({ tasks: [aFinishedTask('Call mum', MONDAY)] });
    await type(GLAD, 'Tea');
    await returnAt(phone, `${TUESDAY}T08:00`);
    return phone;
  }

  it('still shows the day on which it was opened', async () => {
    await leaveOpenOvernight();

    expect(screen.getByRole('heading', { name: /Monday,? 11 January/ })).toBeOnTheScreen();
    expect(screen.getByText('Call mum')).toBeOnTheScreen();
  });

  it('saves to that day', async () => {
    const phone = await leaveOpenOvernight();

    await tap('Save and rest');

    expect(await phone.stored('reflections')).toMatchObject([
      { date: MONDAY, gladNote: 'Tea', fruitCount: 1 },
    ]);
  });
});

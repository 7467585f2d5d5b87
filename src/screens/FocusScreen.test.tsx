import { act, screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { BackHandler } from 'react-native';
import { openApp, openAppOn, returnAt, settle, tap } from '../../test/support/app';
import { aTask, MONDAY } from '../../test/support/records';
import * as ring from '../features/focus/MisoInRing';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

const NINE = Date.parse(`${MONDAY}T09:00Z`);

/** Opens the app on a 25-minute run on "Sketch" that began at 09:00. */
function openRun(options = {}) {
  const session = {
    id: 'run',
    taskId: 'Sketch',
    plannedMin: 25,
    actualSec: 0,
    state: 'running',
    outcome: 'none',
    startedAt: NINE,
    resumedAt: NINE,
  };
  return openApp({
    tasks: [aTask('Sketch', { date: MONDAY })],
    focusSessions: [session],
    ...options,
  });
}

const clockFace = (digits) => screen.getByText(digits, { includeHiddenElements: true });
const question = () => screen.queryByRole('heading', { name: 'How did it go?' });

it('opens on the run after the app was killed', async () => {
  await openRun({ now: `${MONDAY}T09:10` });

  expect(screen.getByRole('heading', { name: 'Sketch' })).toBeOnTheScreen();
  expect(clockFace('15:00')).toBeOnTheScreen();
});

it('counts seconds on screen, but only minutes to a screen reader', async () => {
  const phone = await openRun();

  phone.clock.advance(56_000);
  await settle(1000);

  expect(clockFace('24:04')).toBeOnTheScreen();
  expect(screen.getByRole('timer')).toHaveAccessibleName('25 minutes left');
});

it('leaves Miso alone when a second passes', async () => {
  const drawMiso = jest.spyOn(ring, 'MisoInRing');
  const phone = await openRun();
  const drawn = drawMiso.mock.calls.length;

  phone.clock.advance(1000);
  await settle(1000);

  expect(drawn).toBeGreaterThan(0);
  expect(drawMiso).toHaveBeenCalledTimes(drawn);
});

it('keeps the screen awake while it runs', async () => {
  useKeepAwake.mockClear();

  await openRun();

  expect(useKeepAwake).toHaveBeenCalled();
});

it('is still paused after a restart', async () => {
  const phone = await openRun({ now: `${MONDAY}T09:05` });
  await tap('Pause');
  screen.unmount();
  phone.clock.set(`${MONDAY}T11:00`);

  await openAppOn(phone);

  expect(screen.getByRole('button', { name: 'Resume' })).toBeOnTheScreen();
  expect(clockFace('20:00')).toBeOnTheScreen();
});

it('asks how it went when the time runs out, with notifications refused', async () => {
  const phone = await openRun({ deny: ['notifications'] });

  phone.clock.set(`${MONDAY}T09:25`);
  await settle(1000);

  expect(question()).toBeOnTheScreen();
});

it('asks how it went on coming back after the end', async () => {
  const phone = await openRun();

  await returnAt(phone, `${MONDAY}T09:26`);

  expect(question()).toBeOnTheScreen();
});

it('keeps going for five more minutes', async () => {
  await openRun({ now: `${MONDAY}T09:26` });

  await tap('Keep going');

  expect(clockFace('5:00')).toBeOnTheScreen();
});

it('goes back to Today with a fruit after an early end and Tried', async () => {
  await openRun();

  await tap('End early');
  await tap('Tried');

  expect(question()).toBeNull();
  expect(screen.getByText('1 fruit')).toBeOnTheScreen();
});

it('can be left without an answer', async () => {
  const phone = await openRun({ now: `${MONDAY}T09:26` });

  await tap('Leave it for now');

  expect(question()).toBeNull();
  expect(await phone.stored('tasks')).toMatchObject([{ status: 'open' }]);
});

it('keeps asking when the answer does not save', async () => {
  const phone = await openRun({ now: `${MONDAY}T09:26` });
  phone.sqlite.breakWrites();

  await tap('Done');

  expect(question()).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

describe("Android's back", () => {
  async function openRunAndPressBack() {
    const listen = jest.spyOn(BackHandler, 'addEventListener').mockClear();
    await openRun();
    const [[, onBack]] = listen.mock.calls;
    await act(async () => onBack());
    await settle();
  }

  it('leaves the timer running for someone who stays', async () => {
    await openRunAndPressBack();

    await tap('Stay');

    expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  });

  it('ends the run for someone who agrees to leave', async () => {
    await openRunAndPressBack();

    await tap('Leave');

    expect(screen.getByText('0 fruit')).toBeOnTheScreen();
  });
});

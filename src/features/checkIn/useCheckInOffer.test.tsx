import { act, screen } from '@testing-library/react-native';
import { pressBack } from '../../../test/support/androidBack';
import { openApp, openAppOn, returnAt, setAppState, settle, tap } from '../../../test/support/app';
import { aCheckIn, aRoutine, MONDAY, SUNDAY, TUESDAY } from '../../../test/support/records';
import { MINUTE_MS } from '../../utils/times';

const NOT_YET_TODAY = { settings: { checkInSkippedOn: SUNDAY } };

const checkIn = () => screen.queryByRole('heading', { name: 'How are you arriving today?' });

async function restart(phone) {
  screen.unmount();
  await openAppOn(phone);
}

async function stayAsTheDayTurns() {
  const phone = await openApp({ now: `${TUESDAY}T03:59` });
  phone.clock.advance(MINUTE_MS);
  await settle(MINUTE_MS);
}

it('offers Check-in on the first launch of the day', async () => {
  await openApp(NOT_YET_TODAY);

  expect(checkIn()).toBeOnTheScreen();
});

it('offers it on returning to the app on a new day', async () => {
  const phone = await openApp();

  await returnAt(phone, `${TUESDAY}T04:00`);

  expect(checkIn()).toBeOnTheScreen();
});

it('does not take midnight for a new day', async () => {
  const phone = await openApp();

  await returnAt(phone, `${TUESDAY}T03:59`);

  expect(checkIn()).toBeNull();
});

it('does not offer it once the day has a check-in', async () => {
  await openApp({ ...NOT_YET_TODAY, checkIns: [aCheckIn(MONDAY)] });

  expect(checkIn()).toBeNull();
});

describe('skipping', () => {
  it.each([
    ['Skip', () => tap('Skip')],
    ["Android's back", pressBack],
  ])('by %s holds for the day', async (_, skip) => {
    const phone = await openApp(NOT_YET_TODAY);

    await skip();
    await restart(phone);

    expect(checkIn()).toBeNull();
  });

  it('is not what a tapped alert means', async () => {
    const routines = [aRoutine('Stretch', { timeOfDay: '09:30' })];
    const phone = await openApp({ ...NOT_YET_TODAY, routines });
    act(() => phone.notifications.tap(phone.notifications.scheduled()[0]));
    await settle();
    expect(checkIn()).toBeNull();

    await returnAt(phone, `${MONDAY}T10:00`);

    expect(checkIn()).toBeOnTheScreen();
  });

  it('leaves Check-in within reach on Today', async () => {
    await openApp(NOT_YET_TODAY);
    await tap('Skip');

    await tap('Check in');

    expect(checkIn()).toBeOnTheScreen();
  });

  it('reaches Today even when it cannot be saved', async () => {
    const phone = await openApp(NOT_YET_TODAY);
    phone.sqlite.breakWrites();

    await tap('Skip');

    expect(screen.getByText("Nothing planned. That's allowed.")).toBeOnTheScreen();
  });
});

describe('someone who is busy', () => {
  it('is not interrupted as the day turns', async () => {
    await stayAsTheDayTurns();

    expect(screen.getByRole('heading', { name: /Tuesday/ })).toBeOnTheScreen();
    expect(checkIn()).toBeNull();
  });

  it('is not interrupted after a look at Control Centre', async () => {
    await stayAsTheDayTurns();

    await setAppState('inactive');
    await setAppState('active');

    expect(checkIn()).toBeNull();
  });

  it.each([
    ['sheet', 'Add a task'],
    ['editor', 'Stretch'],
  ])('comes back to the %s they left open', async (_, opener) => {
    const phone = await openApp({ routines: [aRoutine('Stretch')] });
    await tap(opener);

    await returnAt(phone, `${TUESDAY}T09:00`);

    expect(screen.getByLabelText('Title')).toBeOnTheScreen();
    expect(checkIn()).toBeNull();
  });

  it('is left to a focus run', async () => {
    const paused = {
      id: 'run',
      taskId: null,
      plannedMin: 25,
      actualSec: 300,
      state: 'paused',
      outcome: 'none',
      startedAt: 0,
      resumedAt: null,
    };

    await openApp({ ...NOT_YET_TODAY, focusSessions: [paused] });

    expect(checkIn()).toBeNull();
  });

  it('is offered Check-in once they have finished', async () => {
    const phone = await openApp();
    await tap('Add a task');
    await returnAt(phone, `${TUESDAY}T09:00`);

    await tap('Close');

    expect(checkIn()).toBeOnTheScreen();
  });
});

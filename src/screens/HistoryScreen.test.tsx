import { screen } from '@testing-library/react-native';
import { openApp, tap } from '../../test/support/app';
import { aCheckIn, aFinishedTask, aReflection, MONDAY, SUNDAY } from '../../test/support/records';

const LONG_AGO = '2026-12-17';

async function openHistory(records = {}) {
  const phone = await openApp(records);
  await tap('More', 'tab');
  await tap('History');
  return phone;
}

async function openLongAgo(records) {
  const phone = await openHistory(records);
  await tap('Previous month');
  await tap(/17 December/);
  return phone;
}

it("names each day's fruit and mood", async () => {
  await openHistory({
    tasks: [aFinishedTask('Call mum', SUNDAY), aFinishedTask('Tidy desk', SUNDAY)],
    checkIns: [aCheckIn(SUNDAY, { mood: 4 })],
  });

  expect(screen.getByRole('button', { name: /10 January, 2 fruit · Good/ })).toBeOnTheScreen();
});

it('opens the items, check-in and glad note of a day in an earlier month', async () => {
  await openLongAgo({
    tasks: [aFinishedTask('Wrap the presents', LONG_AGO)],
    checkIns: [aCheckIn(LONG_AGO, { mood: 3, energy: 2, note: 'Slept badly' })],
    reflections: [aReflection(LONG_AGO, { gladNote: 'Cardamom buns' })],
  });

  expect(screen.getByText('Wrap the presents')).toBeOnTheScreen();
  expect(screen.getByText('Okay · Running low')).toBeOnTheScreen();
  expect(screen.getByText('Slept badly')).toBeOnTheScreen();
  expect(screen.getByText('Cardamom buns')).toBeOnTheScreen();
});

it('calls an empty day quiet, and gives it no count', async () => {
  await openHistory();

  await tap(/10 January$/);

  expect(screen.getByText('A quiet day')).toBeOnTheScreen();
  expect(screen.queryByText('0')).toBeNull();
});

it('tells a newcomer what will be kept here', async () => {
  await openHistory();

  expect(screen.getByText('Whatever you do or try is kept here.')).toBeOnTheScreen();
});

it('goes no further than today', async () => {
  await openHistory();

  expect(screen.getByRole('button', { name: /12 January/ })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Next month' })).toBeDisabled();
});

it('shows a very full day twenty rows at a time', async () => {
  const tasks = Array.from({ length: 21 }, (_, index) => aFinishedTask(`Box ${index}`, MONDAY));
  await openHistory({ tasks });
  expect(screen.getAllByText(/^Box/)).toHaveLength(20);

  await tap('Show more');

  expect(screen.getAllByText(/^Box/)).toHaveLength(21);
});

it('says when a month cannot be read, and reads it on a retry', async () => {
  const phone = await openHistory({ tasks: [aFinishedTask('Wrap the presents', LONG_AGO)] });
  jest.spyOn(phone.sqlite, 'getAllAsync').mockRejectedValueOnce(new Error('disk I/O error'));
  await tap('Previous month');
  expect(screen.getByRole('alert')).toHaveTextContent(/still safe/);

  await tap('Try again');

  expect(screen.getByRole('button', { name: /17 December, 1 fruit/ })).toBeOnTheScreen();
});

describe('Another go', () => {
  const tasks = [aFinishedTask('Mend the bike', LONG_AGO, { status: 'tried' })];
  const OFFER = 'Another go: Mend the bike';

  it('makes a fresh task from an old try, whose fruit stays', async () => {
    const phone = await openLongAgo({ tasks });

    await tap(OFFER);

    expect(await phone.stored('tasks')).toMatchObject([
      { title: 'Mend the bike', status: 'tried', finishedOn: LONG_AGO },
      { title: 'Mend the bike', status: 'open' },
    ]);
  });

  it('is not offered while the fresh task is open', async () => {
    await openLongAgo({ tasks });

    await tap(OFFER);

    expect(screen.queryByRole('button', { name: OFFER })).toBeNull();
    expect(screen.getByText('Back in your plans')).toBeOnTheScreen();
  });

  it('is offered again after an Undo', async () => {
    const phone = await openLongAgo({ tasks });
    await tap(OFFER);

    await tap('Undo');

    expect(await phone.stored('tasks')).toMatchObject([{ status: 'tried' }]);
    expect(screen.getByRole('button', { name: OFFER })).toBeOnTheScreen();
  });

  it('stays on offer when the write fails', async () => {
    const phone = await openLongAgo({ tasks });
    phone.sqlite.breakWrites();

    await tap(OFFER);

    expect(screen.getByText("That didn't save. Nothing has changed.")).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: OFFER })).toBeOnTheScreen();
  });
});

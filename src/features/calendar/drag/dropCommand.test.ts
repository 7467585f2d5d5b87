import { aPlanner } from '../../../../test/support/planner';
import { aReturnedTask, aTask, FRIDAY, MONDAY } from '../../../../test/support/records';
import { dropCommand } from './dropCommand';

const AT_NOON = { date: MONDAY, startTime: '12:00', durationMin: 60 };
const lunch = aTask('Lunch', AT_NOON);

describe.each([
  [
    { kind: 'slot', day: FRIDAY, start: 615 },
    { date: FRIDAY, startTime: '10:15' },
  ],
  [{ kind: 'day', day: FRIDAY }, { date: FRIDAY }],
  [{ kind: 'anyTime', day: MONDAY }, { startTime: null }],
  [{ kind: 'basket' }, { date: null, startTime: null }],
  [{ kind: 'length', durationMin: 90 }, { durationMin: 90 }],
])('a drop on %j', (target, change) => {
  async function dropLunch() {
    const planner = await aPlanner({ tasks: [lunch] });
    const outcome = await planner.dispatch(dropCommand({ task: lunch, fromDrawer: false, target }));
    return { planner, outcome };
  }

  it(`saves ${JSON.stringify(change)}`, async () => {
    const { planner } = await dropLunch();

    expect(await planner.phone.stored('tasks')).toMatchObject([{ ...AT_NOON, ...change }]);
  });

  it('can be undone', async () => {
    const { planner, outcome } = await dropLunch();

    await planner.dispatch(outcome.undo);

    expect(await planner.phone.stored('tasks')).toMatchObject([AT_NOON]);
  });
});

it.each(['slot', 'length'])('does nothing when a block keeps its %s', (kind) => {
  const target = { kind, day: MONDAY, start: 720, durationMin: 60 };

  expect(dropCommand({ task: lunch, fromDrawer: false, target })).toBeNull();
});

it('leaves a task under Came back when it is put back in the drawer', () => {
  const task = aReturnedTask('Write report');

  expect(dropCommand({ task, fromDrawer: true, target: { kind: 'basket' } })).toBeNull();
});

it('keeps the day of a pencilled task that is put back in the drawer', () => {
  const task = aTask('Buy oat milk', { date: FRIDAY });

  expect(dropCommand({ task, fromDrawer: true, target: { kind: 'basket' } })).toBeNull();
});

import fc from 'fast-check';
import { aTask, MONDAY } from '../../../test/support/records';
import { toTime } from '../../utils/times';
import { blocksOn } from './blocks';
import { arrange } from './lanes';

function arranged(plans, mostLanes = 4) {
  const tasks = plans.map(([startTime, durationMin], index) =>
    aTask(`Task ${index}`, { date: MONDAY, startTime, durationMin }),
  );
  return arrange(blocksOn(tasks, MONDAY), mostLanes);
}

function lanesOf(...plans) {
  return arranged(plans).blocks.map(({ lane, lanes }) => `${lane + 1} of ${lanes}`);
}

it('gives the whole width to blocks that only touch', () => {
  expect(lanesOf(['09:00', 60], ['10:00', 60])).toEqual(['1 of 1', '1 of 1']);
});

it('puts overlapping blocks side by side', () => {
  expect(lanesOf(['09:00', 60], ['09:30', 60])).toEqual(['1 of 2', '2 of 2']);
});

it('uses a lane again once it is free', () => {
  expect(lanesOf(['09:00', 120], ['09:00', 30], ['10:00', 30])).toEqual([
    '1 of 2',
    '2 of 2',
    '2 of 2',
  ]);
});

it('puts short tasks side by side when their blocks would cover each other', () => {
  expect(lanesOf(['09:00', 5], ['09:15', 5])).toEqual(['1 of 2', '2 of 2']);
});

it('gathers what does not fit into the last lane', () => {
  const { blocks, crowds } = arranged(Array(5).fill(['09:00', 60]), 3);

  expect(blocks).toHaveLength(2);
  expect(crowds).toMatchObject([{ top: 540, bottom: 600, lane: 2, tasks: { length: 3 } }]);
});

describe('on any day', () => {
  const anyTime = fc.integer({ min: 0, max: 1439 }).map(toTime);
  const anyPlans = fc.array(fc.tuple(anyTime, fc.integer({ min: 5, max: 480 })));
  const anyWidth = fc.integer({ min: 2, max: 6 });

  it('has a place for every task', () => {
    fc.assert(
      fc.property(anyPlans, anyWidth, (plans, mostLanes) => {
        const { blocks, crowds } = arranged(plans, mostLanes);

        expect(blocks.length + crowds.flatMap(({ tasks }) => tasks).length).toBe(plans.length);
      }),
    );
  });

  it('draws nothing over anything else', () => {
    const covers = (a, b) =>
      a !== b && a.top < b.bottom && b.top < a.bottom && (a.lane === b.lane || a.lanes !== b.lanes);

    fc.assert(
      fc.property(anyPlans, anyWidth, (plans, mostLanes) => {
        const { blocks, crowds } = arranged(plans, mostLanes);
        const drawn = [...blocks, ...crowds];

        expect(drawn.filter((a) => drawn.some((b) => covers(a, b)))).toEqual([]);
      }),
    );
  });
});

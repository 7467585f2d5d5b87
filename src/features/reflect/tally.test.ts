import { tallyOf } from './tally';

it.each([
  [['done', 'tried', 'done'], '2 done and 1 tried.'],
  [['done'], '1 done.'],
  [['tried', 'tried'], '2 tried.'],
  [[], undefined],
])('counts %j without a zero', (statuses, tally) => {
  expect(tallyOf(statuses.map((status) => ({ status })))).toBe(tally);
});

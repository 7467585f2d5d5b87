import { depthFor } from './depth';

it.each([
  [0, 0],
  [1, 1],
  [2, 1],
  [3, 2],
  [5, 2],
  [6, 3],
  [9, 3],
  [10, 4],
  [250, 4],
])('with %i fruit Miso is at depth %i', (fruitCount, depth) => {
  expect(depthFor(fruitCount)).toBe(depth);
});

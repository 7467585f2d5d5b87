import { aTask, MONDAY, TUESDAY } from '../../../test/support/records';
import { blocksOn } from './blocks';

const at = (startTime, durationMin) => aTask(startTime, { date: MONDAY, startTime, durationMin });

it('draws a task from its start for its length', () => {
  expect(blocksOn([at('10:00', 45)], MONDAY)).toMatchObject([{ top: 600, bottom: 645 }]);
});

it('draws a 5-minute task as tall as a half hour', () => {
  expect(blocksOn([at('10:00', 5)], MONDAY)).toMatchObject([{ top: 600, bottom: 630 }]);
});

it('lists blocks from the top down', () => {
  const blocks = blocksOn([at('15:00', 30), at('08:00', 30)], MONDAY);

  expect(blocks.map(({ task }) => task.startTime)).toEqual(['08:00', '15:00']);
});

it('gives no block to a task without a time', () => {
  expect(blocksOn([aTask('Tidy desk', { date: MONDAY })], MONDAY)).toEqual([]);
});

it('cuts a block off at midnight', () => {
  expect(blocksOn([at('23:00', 150)], MONDAY)).toMatchObject([{ top: 1380, bottom: 1440 }]);
});

it('draws the rest of that block at the top of the next day', () => {
  expect(blocksOn([at('23:00', 150)], TUESDAY)).toMatchObject([{ start: -60, top: 0, bottom: 90 }]);
});

it('draws nothing the next day for a task that ends at midnight', () => {
  expect(blocksOn([at('23:00', 60)], TUESDAY)).toEqual([]);
});

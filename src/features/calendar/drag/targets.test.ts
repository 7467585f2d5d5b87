import { FRIDAY, TUESDAY, WEDNESDAY } from '../../../../test/support/records';
import { toMinutes } from '../../../utils/times';
import { extentOf } from '../blocks';
import { boardFor, GRID_TOP } from '../board';
import { holdOnBlock, targetAt } from './targets';

const board = boardFor(
  { view: 'week', day: TUESDAY, today: TUESDAY, firstWeekday: 1 },
  { width: 360, fontScale: 1 },
);
const zones = {
  days: { x: 46, y: 100, width: 308, height: 50 },
  anyTime: { x: 46, y: 150, width: 308, height: 50 },
  grid: { x: 0, y: 200, width: 354, height: board.gridHeight },
};
const scene = { board, zones, scrollY: 0 };
const COLUMN = { monday: 68, wednesday: 156, friday: 244 };
const BY_ITS_TOP = { durationMin: 30, grabbedAt: 0 };

function over(time, x = COLUMN.wednesday) {
  return { x, y: zones.grid.y + GRID_TOP + toMinutes(time) * board.minuteHeight };
}

function holdAtTen(durationMin, grabbedAt) {
  const place = { day: WEDNESDAY, start: 600, ...extentOf(600, durationMin) };
  return holdOnBlock(place, durationMin, grabbedAt);
}

describe('moving', () => {
  it.each([
    ['10:07', '10:00'],
    ['10:08', '10:15'],
    ['23:59', '23:45'],
  ])('snaps %s to %s', (time, snapped) => {
    expect(targetAt(over(time), BY_ITS_TOP, scene).start).toBe(toMinutes(snapped));
  });

  it('takes the day from the column', () => {
    expect(targetAt(over('10:00', COLUMN.friday), BY_ITS_TOP, scene).day).toBe(FRIDAY);
  });

  it('allows for how far the hours have scrolled', () => {
    const scrolled = { ...scene, scrollY: 120 * board.minuteHeight };

    expect(targetAt(over('08:00'), BY_ITS_TOP, scrolled).start).toBe(toMinutes('10:00'));
  });

  it('keeps the same part of a block under the finger', () => {
    expect(targetAt(over('14:30'), holdAtTen(60, 30), scene).start).toBe(toMinutes('14:00'));
  });

  it('never starts a block before midnight', () => {
    expect(targetAt(over('00:05'), holdAtTen(60, 30), scene).start).toBe(0);
  });

  it.each([
    ['day', 120],
    ['anyTime', 170],
  ])('finds the %s target above a column', (kind, y) => {
    expect(targetAt({ x: COLUMN.friday, y }, BY_ITS_TOP, scene)).toEqual({ kind, day: FRIDAY });
  });

  it.each([
    ['date', 120],
    ['any-time cell', 170],
    ['hours', 600],
  ])("refuses a past day's %s", (_, y) => {
    expect(targetAt({ x: COLUMN.monday, y }, BY_ITS_TOP, scene)).toEqual({ kind: 'past' });
  });

  it('prefers the drawer to the hours under it', () => {
    const drawer = { x: 224, y: 200, width: 136, height: 2000 };
    const covered = { ...scene, zones: { ...zones, drawer } };

    expect(targetAt(over('10:00', COLUMN.friday), BY_ITS_TOP, covered)).toEqual({ kind: 'basket' });
  });

  it('finds nothing outside the calendar', () => {
    expect(targetAt({ x: 100, y: 10 }, BY_ITS_TOP, scene)).toEqual({ kind: 'nowhere' });
  });
});

describe('resizing', () => {
  it.each([
    ['11:27', 90],
    ['10:16', 20],
    ['07:00', 5],
    ['23:00', 480],
  ])('gives an hour whose edge goes from 10:55 to %s a length of %i', (time, durationMin) => {
    expect(targetAt(over(time), holdAtTen(60, 55), scene)).toMatchObject({
      kind: 'length',
      start: 600,
      durationMin,
    });
  });

  it('stays on its own day when the finger strays', () => {
    expect(targetAt(over('12:00', COLUMN.monday), holdAtTen(60, 55), scene).day).toBe(WEDNESDAY);
  });

  it('grows a 5-minute task from its real length, not from the height it is drawn at', () => {
    expect(targetAt(over('10:35'), holdAtTen(5, 25), scene).durationMin).toBe(15);
  });

  it('leaves the middle of the shortest block for moving it', () => {
    expect(targetAt(over('12:15'), holdAtTen(5, 15), scene).kind).toBe('slot');
  });
});

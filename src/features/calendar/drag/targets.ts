import { DURATION } from '../../../types/task';
import type { Day } from '../../../types/time';
import { MINUTES_PER_DAY } from '../../../utils/times';
import type { Extent } from '../blocks';
import { GRID_TOP, type Board } from '../board';

const START_STEP = 15;
const LENGTH_STEP = 5;
/** The lowest quarter of a block resizes it, up to this many minutes of its height. */
const DEEPEST_EDGE = 20;

export type Point = { x: number; y: number };
export type Rect = Point & { width: number; height: number };

export type ZoneName = 'board' | 'basketButton' | 'days' | 'anyTime' | 'grid' | 'drawer';
/** Where the calendar's parts are on the screen. One that is not on show is left out. */
export type Zones = Partial<Record<ZoneName, Rect>>;

/** Where a block is drawn, without its task, which the UI thread has no use for. */
export type Place = Extent & { day: Day; start: number };

/** How a task is held. `grabbedAt` is the minutes from the top of its block to the finger. */
export type Hold = { durationMin: number; grabbedAt: number; resizing?: Place };

export type GridTarget = { kind: 'slot' | 'length'; day: Day; start: number; durationMin: number };

/** What letting go would do. */
export type Target =
  GridTarget | { kind: 'day' | 'anyTime'; day: Day } | { kind: 'basket' | 'past' | 'nowhere' };

export type Scene = { board: Board; zones: Zones; scrollY: number };

export const NOWHERE: Target = { kind: 'nowhere' };

function snap(value: number, step: number, least: number, most: number): number {
  'worklet';
  return Math.min(Math.max(Math.round(value / step) * step, least), most);
}

function isOver(rect: Rect, { x, y }: Point): boolean {
  'worklet';
  return x >= rect.x && x < rect.x + rect.width && y >= rect.y && y < rect.y + rect.height;
}

/** The day at `x`, where the days share `width` equally. Left of them all counts as the first. */
function dayAt(days: Day[], x: number, width: number): Day {
  'worklet';
  return days[Math.max(Math.floor((x / width) * days.length), 0)] as Day;
}

export function isOnGrid(target: Target): target is GridTarget {
  'worklet';
  return target.kind === 'slot' || target.kind === 'length';
}

/** A block resizes from its lower edge and moves from anywhere else. Last night's tail only resizes. */
export function holdOnBlock(place: Place, durationMin: number, grabbedAt: number): Hold {
  'worklet';
  const height = place.bottom - place.top;
  const onEdge = grabbedAt >= height - Math.min(height / 4, DEEPEST_EDGE);
  return { durationMin, grabbedAt, resizing: onEdge || place.start < 0 ? place : undefined };
}

function whatIsUnder(finger: Point, hold: Hold, { board, zones, scrollY }: Scene): Target {
  'worklet';
  const { grid, drawer, basketButton, days, anyTime } = zones;
  if (!grid) return NOWHERE;
  const top = (finger.y - grid.y + scrollY - GRID_TOP) / board.minuteHeight - hold.grabbedAt;

  if (hold.resizing) {
    const stretched = hold.durationMin + top - hold.resizing.top;
    const durationMin = snap(stretched, LENGTH_STEP, DURATION.min, DURATION.max);
    return { kind: 'length', day: hold.resizing.day, start: hold.resizing.start, durationMin };
  }
  if (drawer && isOver(drawer, finger)) return { kind: 'basket' };
  if (basketButton && isOver(basketButton, finger)) return { kind: 'basket' };
  if (days && isOver(days, finger)) {
    return { kind: 'day', day: dayAt(board.week, finger.x - days.x, days.width) };
  }
  if (anyTime && isOver(anyTime, finger)) {
    return { kind: 'anyTime', day: dayAt(board.days, finger.x - anyTime.x, anyTime.width) };
  }
  if (!isOver(grid, finger)) return NOWHERE;
  return {
    kind: 'slot',
    day: dayAt(board.days, finger.x - grid.x - board.gutter, grid.width - board.gutter),
    start: snap(top, START_STEP, 0, MINUTES_PER_DAY - START_STEP),
    durationMin: hold.durationMin,
  };
}

export function targetAt(finger: Point, hold: Hold, scene: Scene): Target {
  'worklet';
  const target = whatIsUnder(finger, hold, scene);
  return 'day' in target && target.day < scene.board.today ? { kind: 'past' } : target;
}

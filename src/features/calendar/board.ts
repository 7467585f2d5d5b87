import { createContext, use } from 'react';
import { metrics } from '../../theme';
import type { Day } from '../../types/time';
import { daysFrom, firstOfWeek } from '../../utils/days';
import { MINUTES_PER_DAY } from '../../utils/times';
import { SHORTEST_BLOCK } from './blocks';

export const VIEWS = ['day', 'week'] as const;
export type CalendarView = (typeof VIEWS)[number];

/** Room above midnight for its label. */
export const GRID_TOP = 10;
/** Room under the last hour for a block that hangs over, and to scroll clear of a notice. */
const GRID_BOTTOM = 88;
const HOUR_LABEL_WIDTH = 40;
const DRAWER_WIDTH = 136;

// Columns cannot wrap, so their text stops growing at `largestText`.
const SPACING = {
  day: { margin: metrics.margin, largestText: 1.6 },
  week: { margin: 6, largestText: 1.2 },
};

type Showing = { view: CalendarView; day: Day; today: Day; firstWeekday: number };
type Screen = { width: number; fontScale: number };

/** The days on show and the sizes that they are drawn at, which drawing and dragging share. */
export function boardFor({ view, day, today, firstWeekday }: Showing, screen: Screen) {
  const { margin, largestText } = SPACING[view];
  const textScale = Math.min(Math.max(screen.fontScale, 1), largestText);
  const minuteHeight = (metrics.target / SHORTEST_BLOCK) * textScale;
  const width = Math.min(screen.width, metrics.column);
  const weekStart = firstOfWeek(day, firstWeekday);
  const week = daysFrom(weekStart, 7);
  return {
    view,
    day,
    today,
    weekStart,
    week,
    /** One for each column. */
    days: view === 'week' ? week : [day],
    width,
    margin,
    textScale,
    minuteHeight,
    gridHeight: GRID_TOP + MINUTES_PER_DAY * minuteHeight + GRID_BOTTOM,
    /** From the left edge to the first column. */
    gutter: margin + HOUR_LABEL_WIDTH * textScale,
    drawerWidth: Math.min(DRAWER_WIDTH * textScale, width * 0.38),
  };
}

export type Board = ReturnType<typeof boardFor>;

export const BoardContext = createContext<Board | null>(null);

export function useBoard(): Board {
  const board = use(BoardContext);
  if (!board) throw new Error('useBoard needs a BoardContext above it.');
  return board;
}

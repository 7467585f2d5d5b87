import { Dimensions, View } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { boardFor, GRID_TOP } from '../../src/features/calendar/board';
import { toMinutes, toTime } from '../../src/utils/times';
import { settle } from './app';
import { MONDAY } from './records';

const { minuteHeight, gridHeight } = boardFor(
  { view: 'day', day: MONDAY, today: MONDAY, firstWeekday: 1 },
  Dimensions.get('window'),
);

// Nothing is laid out under Jest, so this is the day view on a screen that shows every hour.
const LAYOUT = {
  'zone-board': { x: 0, y: 0, width: 390, height: 150 + gridHeight },
  'zone-basketButton': { x: 290, y: 0, width: 100, height: 50 },
  'zone-days': { x: 20, y: 50, width: 350, height: 50 },
  'zone-anyTime': { x: 0, y: 100, width: 390, height: 50 },
  'zone-grid': { x: 0, y: 150, width: 250, height: gridHeight },
  'zone-drawer': { x: 254, y: 150, width: 136, height: gridHeight },
};

export const OVER_DRAWER = { absoluteX: 320, absoluteY: 300 };

export function overTime(time) {
  const absoluteY = LAYOUT['zone-grid'].y + GRID_TOP + toMinutes(time) * minuteHeight;
  return { absoluteX: 200, absoluteY };
}

function measure(report) {
  const rect = LAYOUT[this.props.testID];
  if (rect) report(0, 0, rect.width, rect.height, rect.x, rect.y);
}

async function drag(gestureId, from, to, ending = State.END) {
  jest.spyOn(View.prototype, 'measure').mockImplementation(measure);
  // The calendar measures itself during the hold, and these events come with no pause for that.
  fireGestureHandler(getByGestureTestId(gestureId), [
    { state: State.BEGAN },
    { state: State.FAILED },
  ]);
  await settle();
  fireGestureHandler(getByGestureTestId(gestureId), [
    { state: State.BEGAN, ...from },
    { state: State.ACTIVE, ...from },
    { state: State.ACTIVE, ...to },
    { state: ending, ...to },
  ]);
  await settle();
}

/** On the day view, drags a task from the drawer to a wall-clock time such as 10:07. */
export function dragFromDrawer(taskId, time) {
  return drag(`drawer-${taskId}`, OVER_DRAWER, overTime(time));
}

/** On the day view, drags a block by its top. */
export function dragBlock({ id, startTime }, to, ending = State.END) {
  return drag(`grid-${id}`, overTime(startTime), to, ending);
}

/** On the day view, drags the lower edge of a block of half an hour or more to a time. */
export function dragLowerEdge({ id, startTime, durationMin }, time) {
  const edge = {
    ...overTime(toTime(toMinutes(startTime) + durationMin)),
    y: durationMin * minuteHeight,
  };
  return drag(`grid-${id}`, edge, overTime(time));
}

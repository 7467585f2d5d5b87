import { MONDAY, SUNDAY, WEDNESDAY } from '../../../test/support/records';
import { boardFor } from './board';

const WEEK = { view: 'week', day: WEDNESDAY, today: MONDAY, firstWeekday: 1 };
const PHONE = { width: 360, fontScale: 1 };

it("starts the week on the phone's first weekday", () => {
  expect(boardFor({ ...WEEK, firstWeekday: 7 }, PHONE).days[0]).toBe(SUNDAY);
});

it('leaves each day of the week 44 points on a phone 360 wide', () => {
  const { width, gutter, margin } = boardFor(WEEK, PHONE);

  expect((width - gutter - margin) / 7).toBeGreaterThanOrEqual(44);
});

it('makes the hours taller for larger text', () => {
  const day = { ...WEEK, view: 'day' };

  expect(boardFor(day, { ...PHONE, fontScale: 1.5 }).minuteHeight).toBeCloseTo(
    boardFor(day, PHONE).minuteHeight * 1.5,
  );
});

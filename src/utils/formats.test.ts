import { createFormats, formatDuration } from './formats';

const british = createFormats(
  { locale: 'en-GB', uses24HourClock: true, firstWeekday: 1 },
  '2027-01-11',
);
const american = createFormats(
  { locale: 'en-US', uses24HourClock: false, firstWeekday: 7 },
  '2027-01-11',
);

it("follows the phone's 12 or 24 hour clock", () => {
  expect(british.time('00:30')).toBe('00:30');
  expect(american.time('00:30')).toMatch(/^12:30\sAM$/);
});

it.each([
  ['2027-01-11', 'Today'],
  ['2027-01-12', 'Tomorrow'],
  ['2027-01-15', 'Fri, Jan 15'],
  ['2028-01-15', 'Jan 15, 2028'],
])('writes %s as %s', (day, expected) => {
  expect(american.day(day)).toBe(expected);
});

it.each([
  [5, '5 min'],
  [60, '1 h'],
  [95, '1 h 35 min'],
])('writes %i minutes as %s', (minutes, expected) => {
  expect(formatDuration(minutes)).toBe(expected);
});

import { instantAt } from './wallClock';

it.each([
  ['noon in Winnipeg', '2027-01-11', '12:00', 'America/Winnipeg', '2027-01-11T18:00Z'],
  ['midnight in Kathmandu', '2027-01-11', '00:00', 'Asia/Kathmandu', '2027-01-10T18:15Z'],
  ['a skipped time', '2027-03-14', '02:30', 'America/New_York', '2027-03-14T03:30-04:00'],
  [
    'the first morning of summer time',
    '2027-03-14',
    '09:00',
    'America/New_York',
    '2027-03-14T13:00Z',
  ],
  ['a repeated time', '2027-11-07', '01:30', 'America/New_York', '2027-11-07T01:30-04:00'],
])('finds the instant of %s', (_, date, time, zone, expected) => {
  expect(instantAt({ date, time }, zone)).toBe(Date.parse(expected));
});

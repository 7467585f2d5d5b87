import {
  aRoutine,
  aRoutineEntry,
  FRIDAY,
  MONDAY,
  SUNDAY,
  TUESDAY,
  WEDNESDAY,
} from '../../../test/support/records';
import { daysFrom } from '../../utils/days';
import { inDayOrder, isShownOn, isWaitingOn } from './schedule';

const WEEK = daysFrom(MONDAY, 7);

const daysShown = (routine, entries = []) => WEEK.filter((day) => isShownOn(routine, entries, day));
const walksOn = (...days) => days.map((day) => aRoutineEntry('Walk', day));

it('shows a daily routine every day', () => {
  expect(daysShown(aRoutine('Walk'))).toEqual(WEEK);
});

it('shows a routine on its chosen weekdays, where 7 is Sunday', () => {
  const walk = aRoutine('Walk', { scheduleType: 'weekdays', weekdays: [1, 5, 7] });

  expect(daysShown(walk)).toEqual([MONDAY, FRIDAY, '2027-01-17']);
});

it('shows a resting routine only on a day that it was logged', () => {
  expect(daysShown(aRoutine('Walk', { active: false }), walksOn(MONDAY))).toEqual([MONDAY]);
});

it('never shows a deleted routine', () => {
  expect(daysShown(aRoutine('Walk', { deletedAt: 0 }), walksOn(MONDAY))).toEqual([]);
});

it('stops waiting for a routine once it is logged', () => {
  expect(isWaitingOn(aRoutine('Walk'), walksOn(MONDAY), MONDAY)).toBe(false);
});

describe('twice a week', () => {
  const walk = aRoutine('Walk', { scheduleType: 'timesPerWeek', timesPerWeek: 2 });

  it('is shown every day while there is one entry', () => {
    expect(daysShown(walk, walksOn(TUESDAY))).toEqual(WEEK);
  });

  it('stays for the day of its second entry, and then rests through Sunday', () => {
    expect(daysShown(walk, walksOn(MONDAY, TUESDAY))).toEqual([MONDAY, TUESDAY]);
  });

  it('starts again on Monday', () => {
    expect(daysShown(walk, walksOn('2027-01-09', SUNDAY))).toEqual(WEEK);
  });

  it('counts a week that spans New Year as one', () => {
    expect(isShownOn(walk, walksOn('2026-12-28', '2026-12-31'), '2027-01-02')).toBe(false);
  });

  it("does not count another routine's entries", () => {
    const entries = [aRoutineEntry('Read', MONDAY), aRoutineEntry('Read', TUESDAY)];

    expect(isShownOn(walk, entries, WEDNESDAY)).toBe(true);
  });
});

it('orders routines from morning to the small hours, and then those with no time', () => {
  const routines = [
    aRoutine('Walk'),
    aRoutine('Lights out', { timeOfDay: '00:30' }),
    aRoutine('Read', { timeOfDay: '21:00' }),
    aRoutine('Stretch', { timeOfDay: '04:00' }),
  ];

  const titles = inDayOrder(routines, 4).map(({ title }) => title);

  expect(titles).toEqual(['Stretch', 'Read', 'Lights out', 'Walk']);
});

import { momentAt, resolvePlan } from './plannerDay';
import { instantAt } from './wallClock';

function at(date, time, timeZone = 'Europe/London') {
  return momentAt(instantAt({ date, time }, timeZone), timeZone, 4);
}

describe("the planner's day", () => {
  it('is still Monday on Tuesday at 03:59', () => {
    expect(at('2027-01-12', '03:59').today).toBe('2027-01-11');
  });

  it('turns at the day-start hour', () => {
    expect(at('2027-01-12', '04:00').today).toBe('2027-01-12');
  });

  it('turns at midnight when the day starts at 0', () => {
    expect(momentAt(Date.parse('2027-01-12T00:00Z'), 'UTC', 0)).toMatchObject({
      today: '2027-01-12',
      time: '00:00',
    });
  });

  it('has turned at 04:00 on the morning the clocks go forward', () => {
    expect(momentAt(Date.parse('2027-03-14T04:00-04:00'), 'America/New_York', 4).today).toBe(
      '2027-03-14',
    );
  });

  it('has not turned at 03:30 on the morning the clocks go back', () => {
    expect(momentAt(Date.parse('2027-11-07T03:30-05:00'), 'America/New_York', 4).today).toBe(
      '2027-11-06',
    );
  });
});

describe('a chosen time', () => {
  it('means tonight when it is in the small hours and has no date', () => {
    const plan = resolvePlan({ date: null, startTime: '01:00' }, at('2027-01-11', '23:00'));
    expect(plan.date).toBe('2027-01-12');
  });

  it('means tonight when it is in the small hours of Today', () => {
    const plan = resolvePlan({ date: '2027-01-11', startTime: '01:00' }, at('2027-01-11', '09:00'));
    expect(plan.date).toBe('2027-01-12');
  });

  it('takes the calendar date when it is set after midnight with no date', () => {
    const plan = resolvePlan({ date: null, startTime: '15:00' }, at('2027-01-12', '01:00'));
    expect(plan.date).toBe('2027-01-12');
  });

  it('means the coming daytime when it is set after midnight for Today', () => {
    const plan = resolvePlan({ date: '2027-01-11', startTime: '09:00' }, at('2027-01-12', '01:00'));
    expect(plan.date).toBe('2027-01-12');
  });

  it('stays on any other date that it is given', () => {
    const plan = resolvePlan({ date: '2027-01-15', startTime: '03:00' }, at('2027-01-11', '09:00'));
    expect(plan.date).toBe('2027-01-15');
  });
});

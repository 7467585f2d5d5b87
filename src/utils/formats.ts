import { t } from '../i18n';
import type { Plan } from '../types/task';
import type { Day, Region, Time } from '../types/time';
import { shiftDay } from './days';

export function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return t('time.minutes', { minutes });
  return minutes === 0 ? t('time.hours', { hours }) : t('time.hoursAndMinutes', { hours, minutes });
}

/** Joins the parts of a second line, leaving out those that do not apply. */
export function joinDetails(...details: (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}

/** Writes days and times the way the phone does. */
export function createFormats({ locale, uses24HourClock }: Region, today: Day) {
  // Days and times have no zone, so they are read and written as UTC.
  function dayFormat(options: Intl.DateTimeFormatOptions) {
    const formatter = new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' });
    return (day: Day) => formatter.format(Date.parse(day));
  }

  function timeFormat(showsMinutes: boolean) {
    const formatter = new Intl.DateTimeFormat(locale, {
      hour: uses24HourClock ? '2-digit' : 'numeric',
      minute: showsMinutes ? '2-digit' : undefined,
      hourCycle: uses24HourClock ? 'h23' : 'h12',
      timeZone: 'UTC',
    });
    return (time: Time) => formatter.format(Date.parse(`2000-01-01T${time}:00Z`));
  }

  const time = timeFormat(true);
  const thisYear = dayFormat({ weekday: 'short', day: 'numeric', month: 'short' });
  const otherYear = dayFormat({ day: 'numeric', month: 'short', year: 'numeric' });
  const tomorrow = shiftDay(today, 1);

  function day(value: Day): string {
    if (value === today) return t('time.today');
    if (value === tomorrow) return t('time.tomorrow');
    return value.slice(0, 4) === today.slice(0, 4) ? thisYear(value) : otherYear(value);
  }

  function dayInSentence(value: Day): string {
    return value === today || value === tomorrow ? day(value).toLowerCase() : day(value);
  }

  return {
    time,
    /** 09:00 or 9 AM */
    hour: timeFormat(uses24HourClock),
    /** Today, Tomorrow or Fri 8 Jan */
    day,
    dayInSentence,
    /** Tomorrow · 15:00 */
    plan: ({ date, startTime }: Plan) =>
      joinDetails(date && day(date), startTime && time(startTime)),
    /** Thursday 7 Jan */
    dayTitle: dayFormat({ weekday: 'long', day: 'numeric', month: 'short' }),
    /** Thursday 7 January */
    dayInFull: dayFormat({ weekday: 'long', day: 'numeric', month: 'long' }),
    weekday: dayFormat({ weekday: 'long' }),
    weekdayShort: dayFormat({ weekday: 'short' }),
    weekdayInitial: dayFormat({ weekday: 'narrow' }),
    month: dayFormat({ month: 'long' }),
    monthAndYear: dayFormat({ month: 'long', year: 'numeric' }),
  };
}

export type Formats = ReturnType<typeof createFormats>;

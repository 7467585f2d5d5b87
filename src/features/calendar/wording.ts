import { t } from '../../i18n';
import type { Task } from '../../types/task';
import { formatDuration, joinDetails, type Formats } from '../../utils/formats';
import { MINUTES_PER_DAY, toMinutes, toTime } from '../../utils/times';

/** The time at a minute of a column, which may be on the day before or after it. */
export function formatMinute(formats: Formats, minute: number): string {
  return formats.time(toTime(minute + MINUTES_PER_DAY));
}

/** 10:00 – 10:45 */
export function formatSpan(formats: Formats, start: number, durationMin: number): string {
  return t('calendar.span', {
    start: formatMinute(formats, start),
    end: formatMinute(formats, start + durationMin),
  });
}

/** "Tried · 10:00 – 10:45", or for a task with no time, its length. */
export function describeTask(formats: Formats, { status, startTime, durationMin }: Task): string {
  return joinDetails(
    status !== 'open' && t(`common.${status}`),
    startTime
      ? formatSpan(formats, toMinutes(startTime), durationMin)
      : formatDuration(durationMin),
  );
}

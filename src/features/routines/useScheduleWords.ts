import { useTranslation } from 'react-i18next';
import { useAppSelector, useFormats } from '../../store/hooks';
import type { Routine } from '../../types/routine';
import { weekdayOf } from '../../utils/days';
import { joinDetails } from '../../utils/formats';
import { selectThisWeek } from './selectors';

/** Mon, Wed, Sat · 08:00 */
export function useScheduleWords(routine: Routine): string {
  const { t } = useTranslation();
  const formats = useFormats();
  const week = useAppSelector(selectThisWeek);
  const { scheduleType, weekdays, timesPerWeek, timeOfDay } = routine;
  const chosenDays = week.filter((day) => weekdays.includes(weekdayOf(day)));
  const howOften = {
    daily: t('routines.everyDay'),
    weekdays: chosenDays.map(formats.weekdayShort).join(', '),
    timesPerWeek: t('routines.timesAWeek', { count: timesPerWeek ?? 0 }),
  };
  return joinDetails(howOften[scheduleType], timeOfDay && formats.time(timeOfDay));
}

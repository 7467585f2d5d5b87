import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip, ChipRow } from '../../components/Chip';
import { Hint } from '../../components/Hint';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { TimeChip } from '../../components/TimeChip';
import { useAppSelector, useFormats } from '../../store/hooks';
import { routineSchema, type RoutineFields } from '../../types/routine';
import { weekdayOf } from '../../utils/days';
import { toggled } from '../../utils/lists';
import { AlertsOffHint } from '../alerts/AlertsOffHint';
import { selectThisWeek } from './selectors';

const SCHEDULE_TYPES = routineSchema.shape.scheduleType.options;
const TIMES_A_WEEK = [1, 2, 3, 4, 5, 6, 7];

type Props = { control: Control<RoutineFields> };

function WeekdaysField({ control }: Props) {
  const { t } = useTranslation();
  const formats = useFormats();
  const week = useAppSelector(selectThisWeek);
  const { field, fieldState } = useController({ control, name: 'weekdays' });
  return (
    <Section title={t('routines.editor.days')}>
      <ChipRow>
        {week.map((day) => (
          <Chip
            key={day}
            multiple
            label={formats.weekdayShort(day)}
            spokenLabel={formats.weekday(day)}
            selected={field.value.includes(weekdayOf(day))}
            onPress={() => field.onChange(toggled(field.value, weekdayOf(day)))}
            style={styles.steadyChip}
          />
        ))}
      </ChipRow>
      {fieldState.error?.message ? <Hint announced>{fieldState.error.message}</Hint> : null}
    </Section>
  );
}

function TimesAWeekField({ control }: Props) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'timesPerWeek' });
  return (
    <Section title={t('routines.editor.times')}>
      <ChipRow>
        {TIMES_A_WEEK.map((count) => (
          <Chip
            key={count}
            label={String(count)}
            spokenLabel={t('routines.timesAWeek', { count })}
            selected={count === field.value}
            onPress={() => field.onChange(count)}
            style={styles.steadyChip}
          />
        ))}
      </ChipRow>
      <Text variant="detail">{t('routines.editor.timesHint')}</Text>
    </Section>
  );
}

export function ScheduleFields({ control }: Props) {
  const { t } = useTranslation();
  const { field: scheduleType } = useController({ control, name: 'scheduleType' });
  const { field: timeOfDay } = useController({ control, name: 'timeOfDay' });
  return (
    <>
      <Section title={t('routines.editor.schedule')}>
        <ChipRow>
          {SCHEDULE_TYPES.map((type) => (
            <Chip
              key={type}
              label={t(`routines.editor.scheduleTypes.${type}`)}
              selected={type === scheduleType.value}
              onPress={() => scheduleType.onChange(type)}
            />
          ))}
        </ChipRow>
      </Section>
      {scheduleType.value === 'weekdays' && <WeekdaysField control={control} />}
      {scheduleType.value === 'timesPerWeek' && <TimesAWeekField control={control} />}
      <Section title={t('routines.editor.time')}>
        <ChipRow>
          <Chip
            label={t('time.anyTime')}
            selected={timeOfDay.value === null}
            onPress={() => timeOfDay.onChange(null)}
          />
          <TimeChip value={timeOfDay.value} onChange={timeOfDay.onChange} />
        </ChipRow>
        <Text variant="detail">{t('routines.editor.timeHint')}</Text>
        {timeOfDay.value !== null && <AlertsOffHint />}
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  // There is room for the tick, so choosing one chip does not move the next from under the thumb.
  steadyChip: { minWidth: 76, paddingHorizontal: 8 },
});

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Chip, ChipRow } from '../../components/Chip';
import { MonthCalendar } from '../../components/MonthCalendar';
import { Section } from '../../components/Section';
import { useAppSelector, useFormats } from '../../store/hooks';
import { selectToday } from '../../store/selectors';
import type { Day } from '../../types/time';
import { firstOfMonth } from '../../utils/days';
import { dayChoices } from './dayChoices';

type Props = { value: Day | null; onChange: (day: Day | null) => void; offersBasket: boolean };

export function DayPicker({ value, onChange, offersBasket }: Props) {
  const { t } = useTranslation();
  const formats = useFormats();
  const today = useAppSelector(selectToday);
  const [openMonth, setOpenMonth] = useState<Day | null>(null);
  const choices = dayChoices(today);
  const otherDay = choices.some(({ day }) => day === value) ? null : value;

  function choose(day: Day | null) {
    setOpenMonth(null);
    onChange(day);
  }

  function toggleMonth() {
    Keyboard.dismiss();
    setOpenMonth(openMonth ? null : firstOfMonth(value ?? today));
  }

  return (
    <Section title={t('tasks.plan.day')}>
      <ChipRow>
        {offersBasket && (
          <Chip
            label={t('tasks.plan.basket')}
            selected={value === null}
            onPress={() => choose(null)}
          />
        )}
        {choices.map(({ name, day }) => (
          <Chip
            key={name}
            label={t(`time.${name}`)}
            selected={day === value}
            onPress={() => choose(day)}
          />
        ))}
        <Chip
          icon="calendar"
          label={otherDay ? formats.day(otherDay) : t('tasks.plan.pickDay')}
          selected={otherDay !== null}
          onPress={toggleMonth}
        />
      </ChipRow>
      {openMonth && (
        <MonthCalendar
          month={openMonth}
          onMonthChange={setOpenMonth}
          selected={value}
          onSelect={choose}
          earliest={today}
        />
      )}
    </Section>
  );
}

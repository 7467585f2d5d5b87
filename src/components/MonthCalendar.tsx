import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppSelector, useFormats } from '../store/hooks';
import { selectRegion, selectToday } from '../store/selectors';
import type { Day } from '../types/time';
import {
  dayOfMonth,
  daysFrom,
  firstOfMonth,
  firstOfWeek,
  shiftDay,
  shiftMonth,
} from '../utils/days';
import { themedStyles } from './appearance';
import { Card } from './Card';
import { pickStyles } from './pickStyles';
import { RoundButton } from './RoundButton';
import { Tappable } from './Tappable';
import { Text } from './Text';

// Seven columns cannot wrap, so their text stops growing here.
const LARGEST_TEXT = 1.6;

function weeksOf(month: Day, firstWeekday: number): Day[][] {
  const weeks: Day[][] = [];
  for (
    let day = firstOfWeek(month, firstWeekday);
    firstOfMonth(day) <= month;
    day = shiftDay(day, 7)
  ) {
    weeks.push(daysFrom(day, 7));
  }
  return weeks;
}

type Props = {
  /** The first day of the month on show. */
  month: Day;
  onMonthChange: (month: Day) => void;
  selected: Day | null;
  onSelect: (day: Day) => void;
  earliest?: Day;
  latest?: Day;
  /** What to draw under a day's number, and how a screen reader says it. */
  renderDetail?: (day: Day) => ReactNode;
  describe?: (day: Day) => string | undefined;
};

export function MonthCalendar({
  month,
  onMonthChange,
  selected,
  onSelect,
  earliest,
  latest,
  renderDetail,
  describe,
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const formats = useFormats();
  const today = useAppSelector(selectToday);
  const weeks = weeksOf(month, useAppSelector(selectRegion).firstWeekday);
  const isOutOfRange = (day: Day) => day < (earliest ?? day) || day > (latest ?? day);
  const nextMonth = shiftMonth(month, 1);

  function renderDay(day: Day) {
    if (firstOfMonth(day) !== month) return <View key={day} style={styles.cell} />;
    const chosen = day === selected;
    return (
      <Tappable
        key={day}
        label={[formats.dayInFull(day), describe?.(day)].filter(Boolean).join(', ')}
        aria-selected={chosen}
        disabled={isOutOfRange(day)}
        onPress={() => onSelect(day)}
        style={pickStyles(styles, 'cell', { chosen, detailed: renderDetail !== undefined })}
      >
        <Text
          variant="chip"
          colour={chosen || day === today ? 'accent' : 'text'}
          maxFontSizeMultiplier={LARGEST_TEXT}
          style={day === today && styles.today}
        >
          {dayOfMonth(day)}
        </Text>
        {renderDetail?.(day)}
      </Tappable>
    );
  }

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <RoundButton
          kind="bare"
          repeats
          icon="chevronLeft"
          label={t('time.previousMonth')}
          disabled={isOutOfRange(shiftDay(month, -1))}
          onPress={() => onMonthChange(shiftMonth(month, -1))}
        />
        <Text variant="row" role="heading" centred>
          {formats.monthAndYear(month)}
        </Text>
        <RoundButton
          kind="bare"
          repeats
          icon="chevronRight"
          label={t('time.nextMonth')}
          disabled={isOutOfRange(nextMonth)}
          onPress={() => onMonthChange(nextMonth)}
        />
      </View>
      <View aria-hidden style={styles.week}>
        {weeks[0]?.map((day) => (
          <Text
            key={day}
            variant="detail"
            centred
            maxFontSizeMultiplier={LARGEST_TEXT}
            style={styles.weekday}
          >
            {formats.weekdayInitial(day)}
          </Text>
        ))}
      </View>
      {weeks.map((week) => (
        <View key={week[0]} style={styles.week}>
          {week.map(renderDay)}
        </View>
      ))}
    </Card>
  );
}

const useStyles = themedStyles((colours) => ({
  card: { padding: 6 },
  heading: { alignItems: 'center', flexDirection: 'row', justifyContent: 'space-between' },
  week: { flexDirection: 'row' },
  weekday: { flex: 1, paddingVertical: 4 },
  cell: {
    alignItems: 'center',
    borderColor: 'transparent',
    borderRadius: 14,
    borderWidth: 1,
    flex: 1,
    minWidth: 0,
  },
  detailed: { justifyContent: 'flex-start', paddingVertical: 6 },
  chosen: { backgroundColor: colours.wash, borderColor: colours.accent },
  today: { textDecorationLine: 'underline' },
}));

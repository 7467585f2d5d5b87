import { themedStyles } from '../../components/appearance';
import { Card } from '../../components/Card';
import { pickStyles } from '../../components/pickStyles';
import { Tappable } from '../../components/Tappable';
import { useAppSelector, useFormats } from '../../store/hooks';
import { metrics } from '../../theme';
import type { Day } from '../../types/time';
import { dayOfMonth } from '../../utils/days';
import { useBoard } from './board';
import { BoardText } from './BoardText';
import { DropOutline } from './drag/DropOutline';
import { Zone } from './drag/Zone';
import { selectDate } from './selectors';

type Props = { onOpenDay: (day: Day) => void };

/** The week's dates: a card to choose from above one day, and the columns' headings above seven. */
export function WeekStrip({ onOpenDay }: Props) {
  const styles = useStyles();
  const formats = useFormats();
  const { view, week, day: shown, gutter, margin } = useBoard();
  const date = useAppSelector(selectDate);

  const dates = week.map((day) => {
    const present = day === date;
    const chosen = view === 'day' && day === shown;
    return (
      <Tappable
        key={day}
        label={formats.dayInFull(day)}
        aria-selected={chosen}
        onPress={() => onOpenDay(day)}
        style={pickStyles(styles, 'date', { marked: view === 'day' ? chosen : present })}
      >
        <BoardText>{formats.weekdayInitial(day)}</BoardText>
        <BoardText
          strong
          colour={chosen || present ? 'accent' : 'text'}
          style={pickStyles(styles, 'number', { present })}
        >
          {dayOfMonth(day)}
        </BoardText>
        <DropOutline kind="day" day={day} radius={metrics.fieldRadius} />
      </Tappable>
    );
  });

  return view === 'day' ? (
    <Card style={styles.card}>
      <Zone name="days" style={styles.row}>
        {dates}
      </Zone>
    </Card>
  ) : (
    <Zone name="days" style={[styles.row, { marginLeft: gutter, marginRight: margin }]}>
      {dates}
    </Zone>
  );
}

const useStyles = themedStyles((colours) => ({
  card: { marginHorizontal: metrics.margin, padding: 5 },
  row: { flexDirection: 'row' },
  date: {
    alignItems: 'center',
    borderColor: 'transparent',
    borderRadius: metrics.fieldRadius,
    borderWidth: 1,
    flex: 1,
    gap: 2,
    minWidth: 0,
    paddingVertical: 6,
  },
  marked: { backgroundColor: colours.wash, borderColor: colours.accent },
  number: { fontSize: 15, lineHeight: 21 },
  present: { textDecorationLine: 'underline' },
}));

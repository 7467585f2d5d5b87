import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipRow } from '../../components/Chip';
import { Text } from '../../components/Text';
import { useFormats } from '../../store/hooks';
import { useBoard, VIEWS, type CalendarView } from './board';

type Props = { onView: (view: CalendarView) => void };

/** Unlike `TabHeader` it wraps, since a long month and both chips do not fit a small phone. */
export function CalendarHeader({ onView }: Props) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { view: shown, day, today } = useBoard();
  const year = day.slice(0, 4);

  return (
    <View style={styles.header}>
      <View>
        {!today.startsWith(year) && <Text variant="detail">{year}</Text>}
        <Text variant="title">{formats.month(day)}</Text>
      </View>
      <ChipRow>
        {VIEWS.map((view) => (
          <Chip
            key={view}
            label={t(`calendar.views.${view}`)}
            selected={view === shown}
            onPress={() => onView(view)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 4,
    justifyContent: 'space-between',
  },
});

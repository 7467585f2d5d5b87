import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipRow } from '../../components/Chip';
import { Text } from '../../components/Text';
import { useIsTextLarge } from '../../components/useIsTextLarge';
import { useFormats } from '../../store/hooks';
import { useBoard, VIEWS, type CalendarView } from './board';

const SMALL_PHONE = 360;

type Props = { onView: (view: CalendarView) => void };

/** Unlike `TabHeader` it gives way when short of room: the month shrinks, then the chips wrap. */
export function CalendarHeader({ onView }: Props) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { view: shown, day, today, width } = useBoard();
  const isTextLarge = useIsTextLarge();
  const year = day.slice(0, 4);

  return (
    <View style={styles.header}>
      <View>
        {!today.startsWith(year) && <Text variant="detail">{year}</Text>}
        <Text variant={width < SMALL_PHONE || isTextLarge ? 'heading' : 'title'}>
          {formats.month(day)}
        </Text>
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

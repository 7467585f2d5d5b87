import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MoodFace } from '../../components/art/MoodFace';
import { YuzuArt } from '../../components/art/YuzuArt';
import { MonthCalendar } from '../../components/MonthCalendar';
import { Text } from '../../components/Text';
import type { Day } from '../../types/time';
import { joinDetails } from '../../utils/formats';
import { describeCheckIn } from '../checkIn/describeCheckIn';
import type { History } from './useHistory';

// A yuzu and two digits have to share a seventh of the screen.
const LARGEST_COUNT = 1.2;

type Props = { history: History };

export function FruitCalendar({ history }: Props) {
  const { t } = useTranslation();

  function marksOn(day: Day) {
    const summary = history.data?.days.get(day);
    return { count: summary?.fruit.length ?? 0, checkIn: summary?.checkIn };
  }

  function describe(day: Day) {
    const { count, checkIn } = marksOn(day);
    return joinDetails(
      count > 0 && t('bath.fruit', { count }),
      checkIn && describeCheckIn(checkIn),
    );
  }

  function renderMarks(day: Day) {
    if (day > history.today) return null;
    const { count, checkIn } = marksOn(day);
    return (
      <>
        <View style={styles.line}>
          {count > 0 && (
            <>
              <YuzuArt size={14} />
              <Text variant="detail" maxFontSizeMultiplier={LARGEST_COUNT}>
                {count}
              </Text>
            </>
          )}
        </View>
        <View style={styles.line}>{checkIn && <MoodFace mood={checkIn.mood} size={17} />}</View>
      </>
    );
  }

  return (
    <MonthCalendar
      month={history.month}
      onMonthChange={history.showMonth}
      selected={history.selected}
      onSelect={history.select}
      latest={history.today}
      renderDetail={renderMarks}
      describe={describe}
    />
  );
}

const styles = StyleSheet.create({
  // Empty lines keep their room, so a day with nothing is the same shape as any other.
  line: {
    alignItems: 'center',
    columnGap: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    minHeight: 18,
  },
});

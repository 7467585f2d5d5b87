import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { themedStyles } from '../../../components/appearance';
import { useFormats } from '../../../store/hooks';
import type { Day } from '../../../types/time';
import { MINUTES_PER_DAY, toTime } from '../../../utils/times';
import { useBoard } from '../board';

// A week of half hours would be over three hundred buttons to draw.
const SLOT_MINUTES = { day: 30, week: 60 };

type Props = { day: Day };

/** The buttons under a day's blocks, each of which adds a task at its time. */
export const EmptySlots = memo(function EmptySlots({ day }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const formats = useFormats();
  const { view, minuteHeight } = useBoard();
  const minutes = SLOT_MINUTES[view];
  const dayName = formats.dayInFull(day);

  return Array.from({ length: MINUTES_PER_DAY / minutes }, (_, slot) => {
    const startTime = toTime(slot * minutes);
    return (
      // `Tappable` shows a press by fading, and an empty slot has nothing to fade.
      <Pressable
        key={startTime}
        role="button"
        aria-label={t('calendar.addAt', { time: formats.time(startTime), day: dayName })}
        onPress={() => navigation.navigate('QuickAdd', { date: day, startTime })}
        style={({ pressed }) => [{ height: minutes * minuteHeight }, pressed && styles.pressed]}
      />
    );
  });
});

const useStyles = themedStyles((colours) => ({
  pressed: { backgroundColor: `${colours.accent}14`, borderRadius: 12 },
}));

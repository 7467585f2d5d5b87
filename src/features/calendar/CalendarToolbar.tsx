import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Dialog } from '../../components/Dialog';
import { Icon } from '../../components/Icon';
import { MonthCalendar } from '../../components/MonthCalendar';
import { RoundButton } from '../../components/RoundButton';
import { Tappable } from '../../components/Tappable';
import { metrics } from '../../theme';
import type { Day } from '../../types/time';
import { firstOfMonth, shiftDay } from '../../utils/days';
import { useBoard } from './board';
import { BoardText } from './BoardText';
import { DropOutline } from './drag/DropOutline';
import { Zone } from './drag/Zone';
import { useScrollToCurrentHour } from './grid/useCurrentHour';

type Props = {
  onDay: (day: Day) => void;
  onPresent: () => void;
  drawerOpen: boolean;
  onToggleDrawer: () => void;
};

/** The ways to other days, and the basket's button, which takes a drop while the drawer is shut. */
export function CalendarToolbar({ onDay, onPresent, drawerOpen, onToggleDrawer }: Props) {
  const { t } = useTranslation();
  const { day } = useBoard();
  const scrollToCurrentHour = useScrollToCurrentHour();
  const [pickerMonth, setPickerMonth] = useState<Day | null>(null);

  function goToPresent() {
    onPresent();
    scrollToCurrentHour();
  }

  function pick(picked: Day) {
    setPickerMonth(null);
    onDay(picked);
  }

  return (
    <View style={styles.toolbar}>
      <RoundButton
        kind="bare"
        icon="chevronLeft"
        repeats
        label={t('calendar.previousWeek')}
        onPress={() => onDay(shiftDay(day, -7))}
      />
      <Tappable label={t('calendar.goToNow')} onPress={goToPresent} style={styles.button}>
        <BoardText strong colour="accent">
          {t('calendar.now')}
        </BoardText>
      </Tappable>
      <RoundButton
        kind="bare"
        icon="chevronRight"
        repeats
        label={t('calendar.nextWeek')}
        onPress={() => onDay(shiftDay(day, 7))}
      />
      <RoundButton
        kind="bare"
        icon="calendar"
        label={t('calendar.goToDay')}
        onPress={() => setPickerMonth(firstOfMonth(day))}
      />
      <Zone name="basketButton" style={styles.end}>
        <Tappable
          label={t(drawerOpen ? 'calendar.drawer.hide' : 'calendar.drawer.show')}
          onPress={onToggleDrawer}
          style={[styles.button, styles.padded]}
        >
          <Icon name="basket" />
          <BoardText strong colour="accent">
            {t('calendar.drawer.title')}
          </BoardText>
        </Tappable>
        <DropOutline kind="basket" radius={metrics.target / 2} />
      </Zone>
      {pickerMonth && (
        <Dialog title={t('calendar.goToDay')} onDismiss={() => setPickerMonth(null)}>
          <MonthCalendar
            month={pickerMonth}
            onMonthChange={setPickerMonth}
            selected={day}
            onSelect={pick}
          />
        </Dialog>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', marginTop: -8, paddingHorizontal: 8 },
  button: { alignItems: 'center', flexDirection: 'row', gap: 6 },
  padded: { paddingHorizontal: 14 },
  end: { flexShrink: 1, marginLeft: 'auto' },
});

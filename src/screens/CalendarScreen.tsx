import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../components/Button';
import { useBottomClearance } from '../components/column';
import { Hint } from '../components/Hint';
import { Page } from '../components/Page';
import { AnyTimeCells } from '../features/calendar/AnyTimeCells';
import { AnyTimeStrip } from '../features/calendar/AnyTimeStrip';
import { BasketDrawer } from '../features/calendar/BasketDrawer';
import { BoardContext } from '../features/calendar/board';
import { CalendarHeader } from '../features/calendar/CalendarHeader';
import { CalendarToolbar } from '../features/calendar/CalendarToolbar';
import { CarriedTask } from '../features/calendar/drag/CarriedTask';
import { DragProvider } from '../features/calendar/drag/DragProvider';
import { Zone } from '../features/calendar/drag/Zone';
import { HourGrid } from '../features/calendar/grid/HourGrid';
import { useShownDays } from '../features/calendar/useShownDays';
import { useWeekTasks } from '../features/calendar/useWeekTasks';
import { WeekStrip } from '../features/calendar/WeekStrip';
import { metrics } from '../theme';
import type { Day } from '../types/time';

export function CalendarScreen() {
  const { t } = useTranslation();
  const paddingBottom = useBottomClearance();
  const { board, showView, showDay, showPresent } = useShownDays();
  const { tasks, unreadable, retry } = useWeekTasks(board.weekStart);
  // The drawer covers part of a week, so there it starts shut.
  const [drawers, setDrawers] = useState({ day: true, week: false });
  const drawerOpen = drawers[board.view];
  const toggleDrawer = () => setDrawers({ ...drawers, [board.view]: !drawerOpen });

  function openDay(day: Day) {
    showDay(day);
    showView('day');
  }

  return (
    <BoardContext value={board}>
      <Page header={<CalendarHeader onView={showView} />} scrolls={false}>
        <DragProvider>
          <Zone name="board" style={[styles.fill, { paddingBottom }]}>
            <CalendarToolbar
              onDay={showDay}
              onPresent={showPresent}
              drawerOpen={drawerOpen}
              onToggleDrawer={toggleDrawer}
            />
            <WeekStrip onOpenDay={openDay} />
            {board.view === 'day' ? (
              <AnyTimeStrip tasks={tasks} />
            ) : (
              <AnyTimeCells tasks={tasks} onOpenDay={openDay} />
            )}
            {unreadable && (
              <View style={styles.trouble}>
                <Hint>{t('calendar.unreadable')}</Hint>
                <Button kind="link" label={t('common.tryAgain')} onPress={retry} />
              </View>
            )}
            <View style={styles.fill}>
              <HourGrid tasks={tasks} drawerOpen={drawerOpen} />
              {drawerOpen && <BasketDrawer onClose={toggleDrawer} />}
            </View>
            <CarriedTask />
          </Zone>
        </DragProvider>
      </Page>
    </BoardContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  trouble: { paddingHorizontal: metrics.margin },
});

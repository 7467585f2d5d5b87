import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedScrollHandler } from 'react-native-reanimated';
import type { Task } from '../../../types/task';
import { GRID_TOP, useBoard } from '../board';
import { useDragControls } from '../drag/DragProvider';
import { Landing } from '../drag/Landing';
import { Zone } from '../drag/Zone';
import { DayColumn } from './DayColumn';
import { HourLines } from './HourLines';
import { useOpenAtCurrentHour } from './useCurrentHour';

const DRAWER_GAP = 8;

type Props = { tasks: Task[]; drawerOpen: boolean };

/** The scrolling hours, with a column for each day on show. */
export function HourGrid({ tasks, drawerOpen }: Props) {
  const { view, days, width, margin, gutter, gridHeight, drawerWidth } = useBoard();
  const { scrollRef, scrollY } = useDragControls();
  const onLaidOut = useOpenAtCurrentHour();
  const onScroll = useAnimatedScrollHandler(({ contentOffset }) => scrollY.set(contentOffset.y));

  // A day makes room for the drawer. A week has none to spare, so the drawer lies over it.
  const marginRight = drawerOpen && view === 'day' ? drawerWidth + DRAWER_GAP : margin;
  const columnWidth = (width - gutter - marginRight) / days.length;

  return (
    <Zone name="grid" style={[styles.fill, { marginRight }]}>
      <Animated.ScrollView
        ref={scrollRef}
        onScroll={onScroll}
        onContentSizeChange={onLaidOut}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={{ height: gridHeight, paddingTop: GRID_TOP }}
      >
        <View style={styles.fill}>
          <HourLines />
          <View style={[styles.columns, { marginLeft: gutter }]}>
            {days.map((day) => (
              <DayColumn key={day} day={day} tasks={tasks} width={columnWidth} />
            ))}
          </View>
          <Landing />
        </View>
      </Animated.ScrollView>
    </Zone>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  columns: { flex: 1, flexDirection: 'row' },
});

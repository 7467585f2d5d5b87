import { useCallback, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useBottomClearance } from '../../../components/column';
import { HOLD_MS } from '../../../components/taps';
import { useRun } from '../../../components/useRun';
import { useServices } from '../../../services/services';
import { useAppSelector } from '../../../store/hooks';
import { selectToday } from '../../../store/selectors';
import type { Task } from '../../../types/task';
import { shiftDay } from '../../../utils/days';
import { moveToDay } from '../../tasks/commands';
import { DragContext } from './dragContext';
import { DragOverlay } from './DragOverlay';
import { TARGET_HEIGHT, targetUnder, type Target } from './targets';

type Props = { children: ReactNode };

/** Lets any `Liftable` row inside it be held, carried and dropped on Today or Tomorrow. */
export function DragToDay({ children }: Props) {
  const run = useRun();
  const { lift: feelLift, snap: feelSnap } = useServices().haptics;
  const today = useAppSelector(selectToday);
  const { width, height } = useWindowDimensions();
  const targetsTop = height - useBottomClearance() - TARGET_HEIGHT;
  const [lifted, setLifted] = useState<Task | null>(null);
  const finger = useSharedValue({ x: 0, y: 0 });
  const target = useSharedValue<Target | null>(null);

  const gestureFor = useCallback(
    (task: Task) => {
      function lift() {
        Keyboard.dismiss();
        feelLift();
        setLifted(task);
      }

      function release(over: Target | null) {
        setLifted(null);
        if (over) void run(moveToDay([task], over === 'today' ? today : shiftDay(today, 1)));
      }

      return Gesture.Pan()
        .withTestId(`lift ${task.id}`)
        .activateAfterLongPress(HOLD_MS)
        .onStart((event) => {
          finger.set({ x: event.absoluteX, y: event.absoluteY });
          target.set(null);
          scheduleOnRN(lift);
        })
        .onUpdate((event) => {
          finger.set({ x: event.absoluteX, y: event.absoluteY });
          const over = targetUnder(event, targetsTop, width);
          if (over && over !== target.get()) scheduleOnRN(feelSnap);
          target.set(over);
        })
        .onEnd((_, completed) => {
          scheduleOnRN(release, completed ? target.get() : null);
        });
    },
    [feelLift, feelSnap, finger, run, target, targetsTop, today, width],
  );

  return (
    <View style={styles.area}>
      <DragContext value={gestureFor}>{children}</DragContext>
      {lifted && <DragOverlay title={lifted.title} finger={finger} target={target} />}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
});

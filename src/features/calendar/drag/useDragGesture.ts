import { useEffect, useId, useMemo, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import { HOLD_MS } from '../../../components/taps';
import type { Task } from '../../../types/task';
import { isOpen } from '../../tasks/taskIndex';
import { useBoard } from '../board';
import { useDragControls } from './DragProvider';
import { holdOnBlock, NOWHERE, type Place, type Target } from './targets';

export type Source = 'drawer' | 'anyTime' | 'grid';

/** Hold, then drag. `place` is given for a block. */
export function useDragGesture(task: Task, source: Source, place?: Place) {
  const { view, minuteHeight } = useBoard();
  const { zones, grip, target, follow, lift, drop, abandon } = useDragControls();
  const owner = useId();
  // The drawer reuses a row for another task, so a flag would not do.
  const [liftedId, setLiftedId] = useState<string | null>(null);
  const lifted = liftedId === task.id;

  // A task can leave the screen while it is held, and then its gesture never ends.
  useEffect(() => {
    if (lifted) return () => abandon(owner);
  }, [lifted, owner, abandon]);

  const gesture = useMemo(() => {
    const { durationMin } = task;
    const fromDrawer = source === 'drawer';

    // Over a week the drawer steps aside for its own tasks, so it cannot take them.
    function measureZones() {
      zones.measure(fromDrawer && view === 'week' ? 'drawer' : undefined);
    }

    function pickUp() {
      setLiftedId(task.id);
      lift({ task, fromDrawer, target: NOWHERE });
    }

    async function letGo(at: Target) {
      await drop({ task, fromDrawer, target: at });
      setLiftedId(null);
    }

    return Gesture.Pan()
      .withTestId(`${source}-${task.id}`)
      .enabled(isOpen(task))
      .activateAfterLongPress(HOLD_MS)
      .onBegin(() => {
        'worklet';
        scheduleOnRN(measureZones);
      })
      .onStart(({ absoluteX, absoluteY, y }) => {
        'worklet';
        if (grip.get()) return;
        const from = { x: absoluteX, y: absoluteY };
        const hold = place
          ? holdOnBlock(place, durationMin, y / minuteHeight)
          : { durationMin, grabbedAt: 0 };
        grip.set({ owner, hold, from, moved: false });
        target.set(NOWHERE);
        follow(from);
        scheduleOnRN(pickUp);
      })
      .onUpdate(({ absoluteX, absoluteY }) => {
        'worklet';
        if (grip.get()?.owner === owner) follow({ x: absoluteX, y: absoluteY });
      })
      .onEnd((_, completed) => {
        'worklet';
        if (grip.get()?.owner !== owner) return;
        grip.set(null);
        scheduleOnRN(letGo, completed ? target.get() : NOWHERE);
      });
  }, [task, source, place, owner, view, minuteHeight, zones, grip, target, follow, lift, drop]);

  return { gesture, lifted };
}

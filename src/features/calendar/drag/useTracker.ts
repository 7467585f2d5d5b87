import { useCallback, useEffect, useMemo } from 'react';
import type Animated from 'react-native-reanimated';
import {
  scrollTo,
  useAnimatedRef,
  useFrameCallback,
  useSharedValue,
  type FrameInfo,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useBoard } from '../board';
import { scrolledAfter } from './edgeScroll';
import { NOWHERE, targetAt, type Hold, type Point, type Target } from './targets';
import { useZones } from './useZones';

/** A finger that shifts less than this is still resting, and letting go changes nothing. */
const WOBBLE = 5;

/** `owner` tells the first finger from a second one, which is ignored. */
type Grip = { owner: string; hold: Hold; from: Point; moved: boolean };

/** Follows a drag on the UI thread. React hears of it only when its target changes. */
export function useTracker(dragging: boolean, onTarget: (target: Target) => void) {
  const board = useBoard();
  const zones = useZones();
  const { rects } = zones;
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const scrollY = useSharedValue(0);
  const grip = useSharedValue<Grip | null>(null);
  const finger = useSharedValue<Point>({ x: 0, y: 0 });
  const target = useSharedValue<Target>(NOWHERE);

  const follow = useCallback(
    (point: Point) => {
      'worklet';
      const held = grip.get();
      if (!held) return;
      finger.set(point);
      if (!held.moved) {
        if (Math.hypot(point.x - held.from.x, point.y - held.from.y) < WOBBLE) return;
        grip.set({ ...held, moved: true });
      }
      const scene = { board, zones: rects.get(), scrollY: scrollY.get() };
      const next = targetAt(point, held.hold, scene);
      if (JSON.stringify(next) === JSON.stringify(target.get())) return;
      target.set(next);
      scheduleOnRN(onTarget, next);
    },
    [board, rects, scrollY, grip, finger, target, onTarget],
  );

  const scrollAtEdges = useCallback(
    ({ timeSincePreviousFrame }: FrameInfo) => {
      'worklet';
      if (!grip.get()?.moved || target.get().kind === 'basket') return;
      const scene = { board, zones: rects.get(), scrollY: scrollY.get() };
      const next = scrolledAfter(timeSincePreviousFrame ?? 0, finger.get(), scene);
      if (next === scene.scrollY) return;
      scrollY.set(next);
      scrollTo(scrollRef, 0, next, false);
      follow(finger.get());
    },
    [board, rects, scrollRef, scrollY, grip, finger, target, follow],
  );

  const frames = useFrameCallback(scrollAtEdges, false);
  useEffect(() => frames.setActive(dragging), [frames, dragging]);

  return useMemo(
    () => ({ zones, scrollRef, scrollY, grip, finger, target, follow }),
    [zones, scrollRef, scrollY, grip, finger, target, follow],
  );
}

export type Tracker = ReturnType<typeof useTracker>;

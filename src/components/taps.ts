import { useRef } from 'react';
import type { GestureResponderEvent } from 'react-native';
import { metrics } from '../theme';

/** A finger that moves sooner than this is scrolling, not picking something up. */
export const HOLD_MS = 300;

const DOUBLE_TAP_MS = 300;
const SAME_SPOT = 20;

type Touch = { x: number; y: number; at: number };

/** A press from a screen reader or a keyboard has no touch. */
function touchOf(event?: GestureResponderEvent): Touch | null {
  const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
  return event && x && y ? { x, y, at: event.timeStamp } : null;
}

function distance(a: Touch, b: Touch): number {
  return Math.hypot(a.x - b.x, a.y - b.y);
}

// Shared by all controls: the second half of a double tap lands on whatever has moved in under it.
let lastTap: Touch | null = null;

function isMeant(down: Touch, up: Touch): boolean {
  const isSecondHalf =
    lastTap !== null && down.at - lastTap.at < DOUBLE_TAP_MS && distance(lastTap, down) < SAME_SPOT;
  if (isSecondHalf || distance(down, up) > metrics.target) return false;
  lastTap = up;
  return true;
}

/** Handlers for a Pressable that ignore a drag, and the second half of a double tap. */
export function useMeantTap(onTap: () => void) {
  const down = useRef<Touch>(null);
  return {
    onPressIn(event: GestureResponderEvent) {
      down.current = touchOf(event);
    },
    onPress(event: GestureResponderEvent) {
      const up = touchOf(event);
      if (!down.current || !up || isMeant(down.current, up)) onTap();
    },
  };
}

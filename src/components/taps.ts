import type { GestureResponderEvent } from 'react-native';
import { metrics } from '../theme';

/** A finger that moves sooner than this is scrolling, not picking something up. */
export const HOLD_MS = 300;

const DOUBLE_TAP_MS = 300;
const SAME_SPOT = 20;

export type Touch = { x: number; y: number; at: number };

/** A press from a screen reader or a keyboard has no touch. */
export function touchOf(event?: GestureResponderEvent): Touch | null {
  const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
  return event && x && y ? { x, y, at: event.timeStamp } : null;
}

function distance(a: Touch, b: Touch): number {
  return Math.hypot(a.x - b.x, a.y - b.y);
}

// Shared by every control: the second half of a double tap lands on whatever has moved in under it.
let lastTap: Touch | null = null;

/** Whether a finger meant to tap, and was not dragging, or tapping twice. */
export function isMeant(down: Touch, up: Touch): boolean {
  const isSecondHalf =
    lastTap !== null && down.at - lastTap.at < DOUBLE_TAP_MS && distance(lastTap, down) < SAME_SPOT;
  if (isSecondHalf || distance(down, up) > metrics.target) return false;
  lastTap = up;
  return true;
}

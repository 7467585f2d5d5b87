export const TARGETS = ['today', 'tomorrow'] as const;
export const TARGET_HEIGHT = 104;

/** A row can be lifted from under a target, so a finger has to travel before it can drop. */
const LEAST_TRAVEL = 32;

export type Target = (typeof TARGETS)[number];

type Finger = { absoluteX: number; absoluteY: number; translationX: number; translationY: number };

/** The targets share the width of the window, from `top` to its lower edge. */
export function targetUnder(finger: Finger, top: number, width: number): Target | null {
  'worklet';
  if (finger.absoluteY < top || Math.hypot(finger.translationX, finger.translationY) < LEAST_TRAVEL)
    return null;
  return finger.absoluteX < width / 2 ? 'today' : 'tomorrow';
}

/** The size of the whole drawing, in the units of its paths. */
export const STAGE = { width: 350, height: 200 } as const;

/** A yuzu falls, and then the water and Miso settle. */
export const FALL_MS = 400;
export const SETTLE_MS = 500;

export const FOAM = '#d3f5e8';

export function percent(part: number, whole: number): `${number}%` {
  'worklet';
  return `${(part / whole) * 100}%`;
}

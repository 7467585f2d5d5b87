export type Spot = {
  /** On Miso's head, or in the water on the far or the near side of Miso. */
  place: 'head' | 'far' | 'near';
  x: number;
  y: number;
  tilt: number;
  scale: number;
};

const FRONT: Spot = { place: 'near', x: 246, y: 133, tilt: 10, scale: 1 };

const SPOTS: Spot[] = [
  { place: 'head', x: 197, y: 38, tilt: -6, scale: 1.05 },
  { place: 'near', x: 88, y: 128, tilt: -18, scale: 0.95 },
  FRONT,
  { place: 'near', x: 160, y: 143, tilt: -6, scale: 1.05 },
  { place: 'near', x: 272, y: 125, tilt: 24, scale: 0.88 },
  { place: 'near', x: 122, y: 139, tilt: 14, scale: 1 },
  { place: 'near', x: 216, y: 141, tilt: -20, scale: 1 },
  { place: 'far', x: 258, y: 116, tilt: -12, scale: 0.76 },
  { place: 'far', x: 100, y: 116, tilt: 20, scale: 0.76 },
  { place: 'near', x: 188, y: 145, tilt: 30, scale: 0.95 },
  { place: 'far', x: 70, y: 124, tilt: 8, scale: 0.8 },
  { place: 'near', x: 140, y: 145, tilt: -30, scale: 0.85 },
];

/** Where each yuzu lies. In a full bath the newest lands exactly over one at the front. */
export function placeFruit(fruitCount: number): { nth: number; spot: Spot }[] {
  const placed = SPOTS.slice(0, fruitCount).map((spot, index) => ({ nth: index + 1, spot }));
  return fruitCount > SPOTS.length ? [...placed, { nth: fruitCount, spot: FRONT }] : placed;
}

export type Depth = 0 | 1 | 2 | 3 | 4;

/** How far Miso has sunk into the bath. */
export function depthFor(fruitCount: number): Depth {
  if (fruitCount >= 10) return 4;
  if (fruitCount >= 6) return 3;
  if (fruitCount >= 3) return 2;
  if (fruitCount >= 1) return 1;
  return 0;
}

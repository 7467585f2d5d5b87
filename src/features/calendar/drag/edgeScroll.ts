import type { Point, Scene } from './targets';

const EDGE = 56;
const FASTEST_POINTS_PER_MS = 0.6;

/** From 0 where an edge begins to 1 at the end of the grid and beyond. */
function depthInEdge(distanceFromEnd: number): number {
  'worklet';
  return Math.min(Math.max(1 - distanceFromEnd / EDGE, 0), 1);
}

/** Where the hours have scrolled to after a frame: faster the nearer the finger is to an end. */
export function scrolledAfter(elapsedMs: number, finger: Point, scene: Scene): number {
  'worklet';
  const { grid } = scene.zones;
  if (!grid || finger.y < grid.y || finger.x >= grid.x + grid.width) return scene.scrollY;
  const pull = depthInEdge(grid.y + grid.height - finger.y) - depthInEdge(finger.y - grid.y);
  const next = scene.scrollY + pull * FASTEST_POINTS_PER_MS * elapsedMs;
  return Math.max(Math.min(next, scene.board.gridHeight - grid.height), 0);
}

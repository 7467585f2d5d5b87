import type { Task } from '../../types/task';
import type { Block, Extent } from './blocks';

/** Which of how many side-by-side lanes something takes. */
export type Lane = { lane: number; lanes: number };

/** Tasks that there is no room to draw, which share one place in the last lane. */
export type Crowd = Extent & Lane & { tasks: Task[] };

type Arrangement = { blocks: (Block & Lane)[]; crowds: Crowd[] };
type Cluster = Extent & { blocks: Block[] };

/** Groups blocks that overlap, directly or through another. */
function clustersOf(blocks: Block[]): Cluster[] {
  const clusters: Cluster[] = [];
  for (const block of blocks) {
    const last = clusters.at(-1);
    if (last && block.top < last.bottom) {
      last.blocks.push(block);
      last.bottom = Math.max(last.bottom, block.bottom);
    } else {
      clusters.push({ top: block.top, bottom: block.bottom, blocks: [block] });
    }
  }
  return clusters;
}

function arrangeCluster({ blocks }: Cluster, mostLanes: number): Arrangement {
  const laneEnds: number[] = [];
  const placed = blocks.map((block) => {
    const free = laneEnds.findIndex((end) => end <= block.top);
    const lane = free === -1 ? laneEnds.length : free;
    laneEnds[lane] = block.bottom;
    return { ...block, lane };
  });

  const lanes = Math.min(laneEnds.length, mostLanes);
  const lanesDrawn = laneEnds.length > mostLanes ? lanes - 1 : lanes;
  return {
    blocks: placed.filter(({ lane }) => lane < lanesDrawn).map((block) => ({ ...block, lanes })),
    crowds: clustersOf(placed.filter(({ lane }) => lane >= lanesDrawn)).map((crowd) => ({
      top: crowd.top,
      bottom: crowd.bottom,
      lane: lanesDrawn,
      lanes,
      tasks: crowd.blocks.map(({ task }) => task),
    })),
  };
}

/** Puts overlapping blocks side by side. They must be in order from the top. */
export function arrange(blocks: Block[], mostLanes: number): Arrangement {
  const clusters = clustersOf(blocks).map((cluster) => arrangeCluster(cluster, mostLanes));
  return {
    blocks: clusters.flatMap((cluster) => cluster.blocks),
    crowds: clusters.flatMap((cluster) => cluster.crowds),
  };
}

import type { Snapshot } from '../../types/snapshot';
import type { Tick } from '../../types/tick';

/** The home-screen widgets and the watch. */
export type GlanceService = {
  /** Replaces all that they show. */
  publish(snapshot: Snapshot): Promise<void>;
  /** A tick stays pending until it is settled, and the watch may send it again after that. */
  pendingTicks(): Promise<Tick[]>;
  /** Lets go of ticks that are safely in the database. */
  settle(ticks: Tick[]): Promise<void>;
  /** Sets the one listener for ticks that arrive while the app runs. */
  onTick(listener: () => void): void;
};

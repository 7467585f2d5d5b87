import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import type { Change, Records, TableName } from '../types/change';
import type { Settings } from '../types/settings';
import type { Moment, Region } from '../types/time';

export type MirroredTable = Exclude<TableName, 'settings' | 'appliedTicks'>;

type Loaded = { [Name in MirroredTable]: Records[Name][] };

/** The store was filled from the database: at launch, on a new day, after Restore or Erase. */
export const loaded = createAction<{ now: Moment; settings: Settings; records: Loaded }>('loaded');

/** The load at launch is followed by `cameToFront`, so a listener for both can skip it. */
export function isFirstLoad(action: UnknownAction, before: { revision: number }): boolean {
  return loaded.match(action) && before.revision === 0;
}

/** A change is safely in the database. */
export const committed = createAction<Change>('committed');

/** The clock was read again on the same planner day. */
export const timePassed = createAction<Moment>('timePassed');

export const regionRead = createAction<Region>('regionRead');

/** The app has launched or come back to the foreground, and has caught up with the clock. */
export const cameToFront = createAction('cameToFront');

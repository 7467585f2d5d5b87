import { cameToFront, regionRead } from '../../store/events';
import { followClock, load } from '../../store/load';
import type { Thunk } from '../../store/store';
import { rollOver } from '../tasks/changeTasks';

/** Brings the store and the basket into line with the clock. It runs each minute, so it never rejects. */
export function catchUp(): Thunk {
  return async (dispatch) => {
    await dispatch(followClock()).catch(() => undefined);
    await dispatch(rollOver());
  };
}

export function comeToFront(): Thunk {
  return async (dispatch, _, { clock }) => {
    dispatch(regionRead(clock.region()));
    await dispatch(catchUp());
    dispatch(cameToFront());
  };
}

/** Everything that has to happen before the first screen. It rejects if the database will not open. */
export function launch(): Thunk {
  return async (dispatch) => {
    await dispatch(load());
    await dispatch(comeToFront());
  };
}

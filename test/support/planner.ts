import { listeners } from '../../src/features/listeners';
import { comeToFront, launch } from '../../src/features/rollover/catchUp';
import { createStore } from '../../src/store/store';
import { aPhone } from './phone';

/** Launches the real store on a phone, without screens. Launch it again to restart the app. */
export async function launchOn(phone) {
  const { dispatch, getState } = createStore(phone, listeners);
  await dispatch(launch());
  return {
    phone,
    dispatch,
    getState,
    task: (title) => getState().tasks.find((task) => task.title === title),
    /** Returns to the foreground at a wall-clock time. */
    async returnAt(wallClock) {
      phone.clock.set(wallClock);
      await dispatch(comeToFront());
    },
  };
}

/** A launched planner on a new phone; it takes the options of `aPhone`. */
export async function aPlanner(options = {}) {
  return launchOn(await aPhone(options));
}

import { setImmediate } from 'node:timers/promises';

/** Lets the listeners finish their work. The stand-ins answer at once, so one turn is enough. */
export function settle() {
  return setImmediate();
}

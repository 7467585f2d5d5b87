import type { ClockService } from '../../src/services/clock';

type Options = { clock: ClockService; deny: string[] };

/** In-memory stand-ins for the services that only a phone has. */
export function createStandIns(_options: Options) {
  return {};
}

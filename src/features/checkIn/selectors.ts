import type { State } from '../../store/store';
import type { Level } from '../../types/checkIn';

export function isLowEnergy(energy: Level): boolean {
  return energy <= 2;
}

export const selectTodaysCheckIn = (state: State) =>
  state.checkIns.find((checkIn) => checkIn.date === state.now.today);

export function selectIsLowEnergyDay(state: State): boolean {
  const checkIn = selectTodaysCheckIn(state);
  return checkIn !== undefined && isLowEnergy(checkIn.energy);
}

/** Whether today's check-in has been neither answered nor skipped. */
export function selectIsCheckInWanted(state: State): boolean {
  return !selectTodaysCheckIn(state) && state.settings.checkInSkippedOn !== state.now.today;
}

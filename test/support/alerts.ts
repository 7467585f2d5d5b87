import { wallClockAt } from '../../src/utils/wallClock';
import { aPlanner } from './planner';
import { aRoutine, aTask, MONDAY } from './records';
import { settle } from './settle';

export const atNoon = { date: MONDAY, startTime: '12:00', reminderOn: true };
export const dentist = aTask('Dentist', atNoon);
export const stretch = aRoutine('Stretch', { timeOfDay: '18:00' });
export const syncToHome = { remindersSync: true, remindersListId: 'home' };

export function aSettledPlanner(options = {}) {
  return aPlanner(options).finally(settle);
}

export async function scheduled({ phone }) {
  await settle();
  return phone.notifications.scheduled();
}

/** When the waiting alerts will ring, on the phone's wall clock. */
export async function ringTimes(planner) {
  return (await scheduled(planner))
    .map(({ at }) => wallClockAt(at, planner.phone.clock.timeZone()))
    .map(({ date, time }) => `${date}T${time}`);
}

/** A planner that syncs the dentist to the Home list, and lets the sync finish after each step. */
export async function aSyncedPlanner(options = {}) {
  const planner = await aSettledPlanner({ settings: syncToHome, tasks: [dentist], ...options });
  return {
    ...planner,
    reminders: planner.phone.reminders,
    link: () => planner.task('Dentist').externalReminderId,
    run: (command) => planner.dispatch(command).finally(settle),
    returnAt: (wallClock) => planner.returnAt(wallClock).finally(settle),
  };
}

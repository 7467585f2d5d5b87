import { createStandIns } from '../../dev/standIns';
import { createDatabase } from '../../src/db/database';
import { tables, writeChange } from '../../src/db/tables';
import { DEFAULT_SETTINGS } from '../../src/types/settings';
import { momentAt } from '../../src/utils/plannerDay';
import { instantAt } from '../../src/utils/wallClock';
import { MONDAY } from './records';
import { openSqlite } from './sqlite';

/** A clock that stands still until a test moves it. */
function createStoppedClock(start, startZone) {
  let zone = startZone;
  let instant;
  const clock = {
    now: () => instant,
    timeZone: () => zone,
    region: () => ({ locale: 'en-GB', uses24HourClock: true, firstWeekday: 1 }),
    /** Takes a wall-clock time such as 2027-01-11T09:00. */
    set(wallClock) {
      const [date, time] = wallClock.split('T');
      instant = instantAt({ date, time }, zone);
    },
    advance(milliseconds) {
      instant += milliseconds;
    },
    travelTo(newZone) {
      zone = newZone;
    },
  };
  clock.set(start);
  return clock;
}

/**
 * The services of a phone on Monday at 09:00, past the welcome and that day's check-in.
 * Any other option names a table and lists the records that it starts with.
 */
export async function aPhone({
  now = `${MONDAY}T09:00`,
  timeZone = 'Europe/London',
  deny = [],
  settings = {},
  ...records
} = {}) {
  const clock = createStoppedClock(now, timeZone);
  const sqlite = await openSqlite();
  const chosen = { ...DEFAULT_SETTINGS, welcomed: true, ...settings };
  const { today } = momentAt(clock.now(), timeZone, chosen.dayStartHour);
  const rows = { ...records, settings: [{ ...chosen, checkInSkippedOn: today, ...settings }] };
  const change = Object.fromEntries(Object.entries(rows).map(([name, save]) => [name, { save }]));
  await createDatabase(async () => sqlite).queue((sql) =>
    sql.withTransactionAsync(() => writeChange(sql, change)),
  );

  let idsMade = 0;
  return {
    ...createStandIns({ clock, deny }),
    clock,
    haptics: { tick: jest.fn(), lift: jest.fn(), snap: jest.fn(), timeUp: jest.fn() },
    newId: () => `id-${++idsMade}`,
    openDatabase: async () => sqlite,
    sqlite,
    /** Every record of a table, straight from SQLite. */
    stored: (table) => tables[table].select(sqlite),
  };
}

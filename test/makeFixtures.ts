// Adds this version's database and backup to test/fixtures/: npx tsx test/makeFixtures.ts
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createFilesStandIn } from '../dev/standIns/files';
import { version } from '../package.json';
import { replaceAllRecords } from '../src/db/allRecords';
import { createDatabase } from '../src/db/database';
import { exportBackup } from '../src/features/backup/commands';
import { launch } from '../src/features/rollover/catchUp';
import { createStore } from '../src/store/store';
import { DEFAULT_SETTINGS } from '../src/types/settings';
import { aBackup, everyKindOfRecord } from './support/backup';
import { aTask, FRIDAY, MONDAY, SUNDAY } from './support/records';
import { openSqlite } from './support/sqlite';

const clock = {
  now: () => Date.parse(`${MONDAY}T09:00Z`),
  timeZone: () => 'Europe/London',
  region: () => ({ locale: 'en-GB', uses24HourClock: true, firstWeekday: 1 }),
};
const settings = {
  ...DEFAULT_SETTINGS,
  theme: 'dark',
  reducedMotion: true,
  remindersSync: true,
  remindersListId: 'home',
  dayStartHour: 3,
  welcomed: true,
  checkInSkippedOn: SUNDAY,
  returnNoteDismissedOn: MONDAY,
};
const synced = aTask('Optician', {
  date: FRIDAY,
  startTime: '09:30',
  reminderOn: true,
  externalReminderId: 'linked',
});

async function makeFixtures() {
  const records = everyKindOfRecord();
  const { tables } = aBackup({
    ...records,
    settings: [settings],
    tasks: [...records.tasks, synced],
  });
  const sqlite = await openSqlite();
  await createDatabase(async () => sqlite).queue((sql) =>
    sql.withTransactionAsync(() => replaceAllRecords(sql, tables)),
  );
  await sqlite.execAsync(`INSERT INTO orphanedReminders (id) VALUES ('orphan')`);

  const files = createFilesStandIn();
  const { dispatch } = createStore({ clock, files, openDatabase: async () => sqlite }, []);
  await dispatch(launch());
  await dispatch(exportBackup());

  // This throws if the folder is there already, so a released version's files are never replaced.
  const folder = join('test', 'fixtures', version);
  mkdirSync(folder);
  writeFileSync(join(folder, 'soak.db'), sqlite.file());
  writeFileSync(join(folder, 'backup.json'), files.shared[0].bytes);
}

makeFixtures();

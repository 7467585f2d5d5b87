// Each folder in fixtures/ holds one planner twice: as a released version's database and its backup.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { readAllRecords } from '../src/db/allRecords';
import { createDatabase } from '../src/db/database';
import { readOrphanIds } from '../src/db/reminderLinks';
import { exportBackup, pickBackup, restoreBackup } from '../src/features/backup/commands';
import { aPhone } from './support/phone';
import { aPlanner, launchOn } from './support/planner';
import { openSqlite } from './support/sqlite';

const FIXTURES = join(__dirname, 'fixtures');
const VERSIONS = readdirSync(FIXTURES).filter((name) => /^\d/.test(name));

const readSchema = (sql) => sql.getAllAsync('SELECT name, sql FROM sqlite_schema ORDER BY name');

describe.each(VERSIONS)('data from Soak %s', (version) => {
  const backupFile = readFileSync(join(FIXTURES, version, 'backup.json'));
  const { tables } = JSON.parse(backupFile.toString());
  const openDatabase = () => openSqlite(readFileSync(join(FIXTURES, version, 'soak.db')));

  it('opens with every record', async () => {
    const db = createDatabase(openDatabase);

    expect(await db.queue(readAllRecords)).toMatchObject(tables);
    expect(await db.queue(readOrphanIds)).toEqual(['orphan']);
  });

  it('migrates to the schema of a fresh install', async () => {
    const fresh = await createDatabase(openSqlite).queue(readSchema);

    expect(await createDatabase(openDatabase).queue(readSchema)).toEqual(fresh);
  });

  it('launches, and exports a backup that can be restored', async () => {
    const { dispatch } = await launchOn({ ...(await aPhone()), openDatabase, reminders: null });

    await dispatch(exportBackup());

    expect(await dispatch(pickBackup())).toMatchObject({ tables });
  });

  it('restores from its backup, whole but for the links to Reminders', async () => {
    const { dispatch, phone } = await aPlanner();
    phone.files.handIn(backupFile);

    await dispatch(restoreBackup(await dispatch(pickBackup())));

    expect(await readAllRecords(phone.sqlite)).toMatchObject({
      ...tables,
      settings: [{ ...tables.settings[0], remindersSync: false, remindersListId: null }],
      tasks: tables.tasks.map((task) => ({ ...task, externalReminderId: null })),
    });
  });
});

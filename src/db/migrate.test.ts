import { openSqlite } from '../../test/support/sqlite';
import { backupSchema } from '../types/backup';
import { migrate } from './migrate';
import { TABLE_NAMES } from './tables';

async function namesFrom(sqlite, source) {
  const rows = await sqlite.getAllAsync(`SELECT name FROM ${source}`);
  return rows.map(({ name }) => name).sort();
}

const tablesOf = (sqlite) => namesFrom(sqlite, `sqlite_schema WHERE type = 'table'`);

async function aMigratedDatabase() {
  const sqlite = await openSqlite();
  await migrate(sqlite);
  return sqlite;
}

it('makes no table that a backup leaves out, except orphanedReminders', async () => {
  const sqlite = await aMigratedDatabase();

  expect(await tablesOf(sqlite)).toEqual([...TABLE_NAMES, 'orphanedReminders'].sort());
});

it.each(TABLE_NAMES)('gives %s exactly the columns that a backup carries', async (name) => {
  const sqlite = await aMigratedDatabase();
  const fields = Object.keys(backupSchema.shape.tables.shape[name].element.shape);

  expect(await namesFrom(sqlite, `pragma_table_info('${name}')`)).toEqual(fields.sort());
});

it('changes nothing the second time', async () => {
  const sqlite = await aMigratedDatabase();
  const before = Buffer.from(sqlite.file());

  await migrate(sqlite);

  expect(before.equals(sqlite.file())).toBe(true);
});

it('keeps no part of a migration that stops halfway', async () => {
  const sqlite = await openSqlite();
  await sqlite.execAsync('CREATE TABLE reflections (id TEXT)');

  await expect(migrate(sqlite)).rejects.toThrow('already exists');

  expect(await tablesOf(sqlite)).toEqual(['reflections']);
  expect(await sqlite.getAllAsync('PRAGMA user_version')).toEqual([{ user_version: 0 }]);
});

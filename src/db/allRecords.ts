// Replacing and deleting belong inside a transaction, which is what defers the foreign keys.
// orphanedReminders is left alone here: it lists reminders that are still to be taken off this phone.
import type { AllRecords } from '../types/backup';
import type { Records, TableName } from '../types/change';
import type { Sql } from './sql';
import { TABLE_NAMES, tables } from './tables';

/** Keeps each native call to about a megabyte, however large the planner is. */
const BATCH_SIZE = 2000;

async function readTable<Name extends TableName>(sql: Sql, name: Name): Promise<Records[Name][]> {
  const [row] = await sql.getAllAsync<{ last: number | null }>(
    `SELECT max(rowid) AS last FROM ${name}`,
    [],
  );
  const inBatch = 'WHERE rowid > ? AND rowid <= ? ORDER BY rowid';
  const records: Records[Name][] = [];
  for (let after = 0; after < (row?.last ?? 0); after += BATCH_SIZE) {
    records.push(...(await tables[name].select(sql, inBatch, [after, after + BATCH_SIZE])));
  }
  return records;
}

async function fillTable<Name extends TableName>(
  sql: Sql,
  name: Name,
  all: AllRecords,
): Promise<void> {
  const records: Records[Name][] = all[name];
  for (let start = 0; start < records.length; start += BATCH_SIZE) {
    await tables[name].write(sql, { save: records.slice(start, start + BATCH_SIZE) });
  }
}

/** Each table's records, in the order they were added. */
export async function readAllRecords(sql: Sql): Promise<AllRecords> {
  const entries = [];
  for (const name of TABLE_NAMES) entries.push([name, await readTable(sql, name)]);
  return Object.fromEntries(entries) as AllRecords;
}

async function emptyTables(sql: Sql, names: TableName[]): Promise<void> {
  for (const name of names) await sql.runAsync(`DELETE FROM ${name}`, []);
}

/** Ticks that were counted stay counted, so one that the watch sends again finishes nothing. */
export async function replaceAllRecords(sql: Sql, records: AllRecords): Promise<void> {
  const replaced = TABLE_NAMES.filter((name) => name !== 'appliedTicks');
  await emptyTables(sql, replaced);
  for (const name of TABLE_NAMES) await fillTable(sql, name, records);
}

export function deleteAllRecords(sql: Sql): Promise<void> {
  return emptyTables(sql, TABLE_NAMES);
}

/** Rebuilds the file and empties the write-ahead log, which still holds the pages as they were. */
export function scrubDeletedText(sql: Sql): Promise<void> {
  return sql.execAsync('VACUUM; PRAGMA wal_checkpoint(TRUNCATE);');
}

import type { Change, Records, TableName } from '../types/change';
import { appliedTicksTable } from './appliedTicks';
import { checkInsTable } from './checkIns';
import { focusSessionsTable } from './focusSessions';
import { reflectionsTable } from './reflections';
import { routineEntriesTable } from './routineEntries';
import { routinesTable } from './routines';
import { settingsTable } from './settings';
import type { Sql } from './sql';
import type { Table } from './table';
import { tasksTable } from './tasks';

export const tables: { [Name in TableName]: Table<Records[Name]> } = {
  settings: settingsTable,
  tasks: tasksTable,
  checkIns: checkInsTable,
  routines: routinesTable,
  routineEntries: routineEntriesTable,
  focusSessions: focusSessionsTable,
  reflections: reflectionsTable,
  appliedTicks: appliedTicksTable,
};

export const TABLE_NAMES = Object.keys(tables) as TableName[];

function writeTable<Name extends TableName>(sql: Sql, name: Name, change: Change): Promise<void> {
  return tables[name].write(sql, change[name] ?? {});
}

/** Call it inside a transaction. */
export async function writeChange(sql: Sql, change: Change): Promise<void> {
  for (const name of TABLE_NAMES) await writeTable(sql, name, change);
}

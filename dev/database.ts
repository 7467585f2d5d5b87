import { openDatabaseAsync } from 'expo-sqlite';
import { migrate } from '../src/db/migrate';
import type { Sql } from '../src/db/sql';
import { writeChange } from '../src/db/tables';
import type { ClockService } from '../src/services/clock';
import { openPhoneDatabase } from '../src/services/storage';
import { readMoment } from '../src/store/load';
import { DEFAULT_SETTINGS } from '../src/types/settings';
import { largeData } from './data/large';
import { sampleData } from './data/sample';
import type { Options } from './options';

/** Each data set has a database of its own, which is filled when it is first opened. */
export async function openPreviewDatabase(
  data: Options['data'],
  clock: ClockService,
): Promise<Sql> {
  if (!data) return openPhoneDatabase();

  const sql = await openDatabaseAsync(`soak-${data}.db`);
  const tables = await sql.getAllAsync('SELECT name FROM sqlite_schema');
  if (tables.length === 0) {
    const { today } = readMoment(clock, DEFAULT_SETTINGS);
    await migrate(sql);
    await sql.withTransactionAsync(() =>
      writeChange(sql, data === 'large' ? largeData(today) : sampleData(today)),
    );
  }
  return sql;
}

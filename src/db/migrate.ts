import { createTables } from './migrations/001-create-tables';
import type { Sql } from './sql';

// A database's user_version is how many of these it has had. Never edit a released one.
const MIGRATIONS = [createTables];

export class NewerDatabaseError extends Error {}

export async function migrate(sql: Sql): Promise<void> {
  const [row] = await sql.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  let version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) {
    throw new NewerDatabaseError(
      `The database is at version ${version}, which is newer than this app.`,
    );
  }
  for (const migration of MIGRATIONS.slice(version)) {
    version += 1;
    await sql.withTransactionAsync(() =>
      sql.execAsync(`${migration} PRAGMA user_version = ${version};`),
    );
  }
}

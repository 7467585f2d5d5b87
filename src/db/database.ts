import { Mutex } from 'async-mutex';
import { migrate } from './migrate';
import type { Sql } from './sql';

export type Database = {
  /** Gives the work the connection to itself, after all the work queued before it. */
  queue<T>(work: (sql: Sql) => Promise<T>): Promise<T>;
};

/** One connection and one queue: expo-sqlite lets overlapping transactions undo each other. */
export function createDatabase(
  open: () => Promise<Sql>,
  onError?: (error: unknown) => void,
): Database {
  const mutex = new Mutex();
  let connection: Sql | undefined;
  let migrated = false;

  async function connect(): Promise<Sql> {
    connection ??= await open();
    if (!migrated) {
      await connection.execAsync('PRAGMA busy_timeout = 5000');
      await migrate(connection);
      await connection.execAsync(`
        PRAGMA journal_mode = WAL;
        PRAGMA foreign_keys = ON;
        PRAGMA secure_delete = ON;
      `);
      migrated = true;
    }
    return connection;
  }

  async function queue<T>(work: (sql: Sql) => Promise<T>): Promise<T> {
    try {
      return await mutex.runExclusive(async () => work(await connect()));
    } catch (error) {
      onError?.(error);
      throw error;
    }
  }

  return { queue };
}

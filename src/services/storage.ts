import { openDatabaseAsync } from 'expo-sqlite';
import type { Sql } from '../db/sql';

export function openPhoneDatabase(): Promise<Sql> {
  // On Android a cached connection closes when any earlier handle to it is collected.
  return openDatabaseAsync('soak.db', { useNewConnection: true });
}

import { DEFAULT_SETTINGS, settingsSchema, type Settings } from '../types/settings';
import type { Sql } from './sql';
import { defineTable } from './table';

export const settingsTable = defineTable('settings', settingsSchema);

export async function readSettings(sql: Sql): Promise<Settings> {
  const [settings = DEFAULT_SETTINGS] = await settingsTable.select(sql);
  return settings;
}

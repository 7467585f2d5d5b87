import { checkInSchema, type CheckIn } from '../types/checkIn';
import type { Day } from '../types/time';
import type { Sql } from './sql';
import { defineTable } from './table';

export const checkInsTable = defineTable('checkIns', checkInSchema);

export function readCheckIns(sql: Sql, first: Day, last: Day): Promise<CheckIn[]> {
  return checkInsTable.select(sql, 'WHERE date BETWEEN ? AND ?', [first, last]);
}

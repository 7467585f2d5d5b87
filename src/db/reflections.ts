import { reflectionSchema, type Reflection } from '../types/reflection';
import type { Day } from '../types/time';
import type { Sql } from './sql';
import { defineTable } from './table';

export const reflectionsTable = defineTable('reflections', reflectionSchema);

export function readReflections(sql: Sql, first: Day, last: Day): Promise<Reflection[]> {
  return reflectionsTable.select(sql, 'WHERE date BETWEEN ? AND ?', [first, last]);
}

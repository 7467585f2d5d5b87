import { z } from 'zod';
import { appliedTickSchema } from './appliedTick';
import type { Records, TableName } from './change';
import { checkInSchema } from './checkIn';
import { focusSessionSchema } from './focusSession';
import { reflectionSchema } from './reflection';
import { routineSchema } from './routine';
import { routineEntrySchema } from './routineEntry';
import { settingsSchema } from './settings';
import { taskSchema } from './task';
import { daySchema, type Day } from './time';

/** Raise it when a record changes shape, and keep reading the older ones. See docs/data.md. */
export const BACKUP_VERSION = 1;

/** Every record of every table. */
export type AllRecords = { [Name in TableName]: Records[Name][] };

export type Backup = { exportedOn: Day; tables: AllRecords };

/** What a backup of any version starts with. */
export const backupMarkSchema = z.object({ app: z.literal('soak'), version: z.unknown() });

export const backupSchema = z.object({
  version: z.literal(BACKUP_VERSION),
  exportedOn: daySchema,
  tables: z.object({
    settings: settingsSchema.array(),
    tasks: taskSchema.array(),
    checkIns: checkInSchema.array(),
    routines: routineSchema.array(),
    routineEntries: routineEntrySchema.array(),
    focusSessions: focusSessionSchema.array(),
    reflections: reflectionSchema.array(),
    appliedTicks: appliedTickSchema.array(),
  }),
});

import { z } from 'zod';
import { daySchema, instantSchema } from './time';

const snapshotTaskSchema = z.object({
  id: z.string().min(1),
  title: z.string(),
  detail: z.string(),
});

const snapshotDaySchema = z.object({
  date: daySchema,
  startsAt: instantSchema,
  endsAt: instantSchema,
  title: z.string(),
  weekday: z.string(),
  fruit: z.number().int().nonnegative(),
  tasks: z.array(snapshotTaskSchema),
  whenEmpty: z.string(),
});

/** What the widgets and the watch show. See docs/widgets.md; targets/_shared has it in Swift. */
export const snapshotSchema = z.object({
  version: z.literal(1),
  days: z.array(snapshotDaySchema),
});

export type Snapshot = z.infer<typeof snapshotSchema>;
export type SnapshotDay = z.infer<typeof snapshotDaySchema>;
export type SnapshotTask = z.infer<typeof snapshotTaskSchema>;

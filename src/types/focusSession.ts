import { z } from 'zod';
import { instantSchema } from './time';

export const focusSessionSchema = z.object({
  id: z.string().min(1),
  taskId: z.string().nullable(),
  plannedMin: z.number().int().min(5),
  /** Seconds focused up to `resumedAt`, or in all when the timer is not running. */
  actualSec: z.number().int().nonnegative(),
  /** An idle session has stopped and waits for Done, Tried or Keep going. */
  state: z.enum(['idle', 'running', 'paused', 'finished']),
  outcome: z.enum(['done', 'tried', 'none']),
  startedAt: instantSchema,
  /** When the timer last began to run. */
  resumedAt: instantSchema.nullable(),
});

export type FocusSession = z.infer<typeof focusSessionSchema>;

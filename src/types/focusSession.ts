import { z } from 'zod';
import { t } from '../i18n';
import { instantSchema } from './time';

/** `extra` is what Keep going adds, and it may take a run past `max`. */
export const FOCUS_MINUTES = { min: 5, max: 120, usual: 25, extra: 5 } as const;

const { min, max } = FOCUS_MINUTES;
const lengthMessage = t('form.minutesBetween', { min, max });

export const focusLengthSchema = z.number().int().min(min, lengthMessage).max(max, lengthMessage);

export const focusSessionSchema = z.object({
  id: z.string().min(1),
  taskId: z.string().nullable(),
  plannedMin: z.number().int().min(min),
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

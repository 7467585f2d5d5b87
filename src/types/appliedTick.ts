import { z } from 'zod';
import { instantSchema } from './time';

/** A tick from a widget or the watch that has been counted, kept so that a replay adds nothing. */
export const appliedTickSchema = z.object({
  id: z.string().min(1),
  taskId: z.string(),
  appliedAt: instantSchema,
});

export type AppliedTick = z.infer<typeof appliedTickSchema>;

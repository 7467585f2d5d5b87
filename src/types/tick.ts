import { z } from 'zod';
import { daySchema, instantSchema } from './time';

/** A task ticked on a widget or the watch. See docs/widgets.md; targets/_shared has it in Swift. */
export const tickSchema = z.object({
  id: z.string().uuid(),
  taskId: z.string().min(1),
  day: daySchema,
  madeAt: instantSchema,
});

export type Tick = z.infer<typeof tickSchema>;

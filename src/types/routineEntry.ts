import { z } from 'zod';
import { daySchema, instantSchema } from './time';

export const routineEntrySchema = z.object({
  id: z.string().min(1),
  routineId: z.string(),
  date: daySchema,
  status: z.enum(['done', 'tried']),
  createdAt: instantSchema,
});

export type RoutineEntry = z.infer<typeof routineEntrySchema>;

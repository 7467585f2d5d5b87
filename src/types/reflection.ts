import { z } from 'zod';
import { shortNoteSchema } from './text';
import { daySchema, instantSchema } from './time';

export const reflectionSchema = z.object({
  id: z.string().min(1),
  date: daySchema,
  gladNote: shortNoteSchema,
  fruitCount: z.number().int().nonnegative(),
  createdAt: instantSchema,
});

export type Reflection = z.infer<typeof reflectionSchema>;

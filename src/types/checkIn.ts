import { z } from 'zod';
import { shortNoteSchema } from './text';
import { daySchema, instantSchema } from './time';

const levelSchema = z.union([z.literal(1), z.literal(2), z.literal(3), z.literal(4), z.literal(5)]);

export const checkInSchema = z.object({
  id: z.string().min(1),
  date: daySchema,
  mood: levelSchema,
  energy: levelSchema,
  note: shortNoteSchema,
  createdAt: instantSchema,
});

export type CheckIn = z.infer<typeof checkInSchema>;
export type Level = z.infer<typeof levelSchema>;

import type { z } from 'zod';
import { checkInSchema } from '../../types/checkIn';

export const answersSchema = checkInSchema.pick({ mood: true, energy: true, note: true });

export type CheckInAnswers = z.infer<typeof answersSchema>;

export const MIDDLING_ANSWERS: CheckInAnswers = { mood: 3, energy: 3, note: '' };

export const LEVELS = [1, 2, 3, 4, 5] as const;

import { z } from 'zod';
import { daySchema } from './time';

export const settingsSchema = z.object({
  id: z.literal('settings'),
  theme: z.enum(['system', 'light', 'dark']),
  reducedMotion: z.boolean(),
  remindersSync: z.boolean(),
  remindersListId: z.string().nullable(),
  dayStartHour: z.number().int().min(0).max(6),
  welcomed: z.boolean(),
  checkInSkippedOn: daySchema.nullable(),
  returnNoteDismissedOn: daySchema.nullable(),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  id: 'settings',
  theme: 'system',
  reducedMotion: false,
  remindersSync: false,
  remindersListId: null,
  dayStartHour: 4,
  welcomed: false,
  checkInSkippedOn: null,
  returnNoteDismissedOn: null,
};

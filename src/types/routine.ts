import { z } from 'zod';
import { t } from '../i18n';
import { titleSchema } from './text';
import { instantSchema, timeSchema } from './time';

export const routineSchema = z.object({
  id: z.string().min(1),
  title: titleSchema,
  scheduleType: z.enum(['daily', 'weekdays', 'timesPerWeek']),
  /** 1 is Monday and 7 is Sunday. */
  weekdays: z.array(z.number().int().min(1).max(7)),
  timesPerWeek: z.number().int().min(1).max(7).nullable(),
  timeOfDay: timeSchema.nullable(),
  active: z.boolean(),
  showUpCount: z.number().int().nonnegative(),
  createdAt: instantSchema,
  /** A deleted routine keeps its row, so History can still name its fruit. */
  deletedAt: instantSchema.nullable(),
});

export type Routine = z.infer<typeof routineSchema>;

/** The parts of a routine that a person writes. The form holds a choice for every kind of schedule. */
export const routineFieldsSchema = routineSchema
  .pick({ title: true, scheduleType: true, weekdays: true, timeOfDay: true, active: true })
  .extend({ timesPerWeek: routineSchema.shape.timesPerWeek.unwrap() })
  .refine(({ scheduleType, weekdays }) => scheduleType !== 'weekdays' || weekdays.length > 0, {
    path: ['weekdays'],
    message: t('routines.editor.dayNeeded'),
  });

export type RoutineFields = z.infer<typeof routineFieldsSchema>;

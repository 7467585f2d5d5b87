import { z } from 'zod';
import { notesSchema, titleSchema } from './text';
import { daySchema, instantSchema, timeSchema } from './time';

export const DURATION = { min: 5, max: 480, usual: 30 } as const;
export const EFFORTS = ['light', 'medium', 'heavy'] as const;

export const taskSchema = z.object({
  id: z.string().min(1),
  title: titleSchema,
  notes: notesSchema,
  date: daySchema.nullable(),
  startTime: timeSchema.nullable(),
  durationMin: z.number().int().min(DURATION.min).max(DURATION.max),
  effort: z.enum(EFFORTS),
  status: z.enum(['open', 'done', 'tried']),
  gentleFrom: titleSchema.nullable(),
  parentId: z.string().nullable(),
  isContainer: z.boolean(),
  reminderOn: z.boolean(),
  externalReminderId: z.string().nullable(),
  sortIndex: z.number().finite(),
  returned: z.boolean(),
  returnedOn: daySchema.nullable(),
  returnCount: z.number().int().nonnegative(),
  // The plan that the last rollover took away.
  lastDate: daySchema.nullable(),
  lastStartTime: timeSchema.nullable(),
  lastReminderOn: z.boolean(),
  /** The planner day that has this task's fruit. Stored, so travel never moves it. */
  finishedOn: daySchema.nullable(),
  /** Whether "Worth another go?" has been answered. */
  offerAnswered: z.boolean(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
  completedAt: instantSchema.nullable(),
});

export type Task = z.infer<typeof taskSchema>;
/** The two ways to earn a fruit. */
export type Finish = 'done' | 'tried';
export type Plan = Pick<Task, 'date' | 'startTime'>;

/** The parts of a task that a person writes. */
export const taskFieldsSchema = taskSchema.pick({
  title: true,
  notes: true,
  date: true,
  startTime: true,
  durationMin: true,
  effort: true,
  parentId: true,
  reminderOn: true,
});

export type TaskFields = z.infer<typeof taskFieldsSchema>;

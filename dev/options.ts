import { z } from 'zod';

const optionsSchema = z.object({
  data: z.enum(['sample', 'large']).optional(),
  now: z
    .string()
    .datetime({ local: true, message: 'Expected a time like 2027-01-12T09:00' })
    .optional(),
  deny: z
    .string()
    .optional()
    .transform((names) => names?.split(',') ?? [])
    .pipe(z.enum(['speech', 'reminders', 'notifications']).array()),
});

export type Options = z.infer<typeof optionsSchema>;

/** The options in the preview's address, which the README explains. */
export function readOptions() {
  return optionsSchema.safeParse(Object.fromEntries(new URLSearchParams(window.location.search)));
}

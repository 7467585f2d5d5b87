import { z } from 'zod';
import type { Instant } from './time';

/** What an alert is about. The phone keeps it with the alert and hands it back on a tap. */
export const alertSubjectSchema = z.object({
  kind: z.enum(['task', 'routine', 'focus']),
  id: z.string(),
});

export type AlertSubject = z.infer<typeof alertSubjectSchema>;

export type Alert = { id: string; at: Instant; title: string; body: string; subject: AlertSubject };

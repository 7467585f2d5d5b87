export const alerts = {
  channels: {
    task: 'Task reminders',
    routine: 'Routines',
    focus: 'Focus timer',
  },
} as const;

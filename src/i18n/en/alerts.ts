export const alerts = {
  channels: {
    task: 'Task reminders',
    routine: 'Routines',
    focus: 'Focus timer',
  },
  taskBody: 'Planned for {{time}}. A small start is plenty.',
  routineBody: "It's here if you feel like it.",
  focusTitle: "That's your focus time",
  focusBody: 'However it went, it counts. Come up for air.',
} as const;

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
  section: 'Alerts',
  notifications: 'Notifications',
  on: 'On',
  off: 'Off',
  onDetail: 'For reminders, routines and the end of a focus run',
  offDetail: 'Soak stays quiet. Tap to allow alerts.',
  needed:
    'A nudge needs notifications, which are off. Allow them if your phone asks, or in Settings.',
  refused: "Alerts are off in your phone's settings. Everything else works without them.",
  exactTitle: 'Ring right on time',
  exactDetail: 'Your phone may hold alerts back a while. Tap to allow “Alarms & reminders”.',
} as const;

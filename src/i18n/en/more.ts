export const more = {
  tiles: {
    Routines: { title: 'Routines', detail: 'Show up when you can' },
    FocusSetup: { title: 'Focus', detail: 'One thing, with company' },
    Reflect: { title: 'Reflect', detail: 'Close the day kindly' },
    History: { title: 'History', detail: 'Every fruit so far' },
  },
  checkIn: 'Check-in',
  notCheckedIn: 'How are you arriving today?',
  settings: 'Settings',
  settingsDetail: 'Day start, look, reminders, your data',
  privacy: 'No account. Everything stays on this phone.',
} as const;

export const welcome = {
  cards: {
    trying: {
      title: 'Trying counts',
      body: "Finish a task or just give it a go. Either way, a yuzu drops into Miso's bath.",
    },
    basket: {
      title: 'Plans can change',
      body: "Whatever you don't get to goes quietly back to your basket, and waits until you want it.",
    },
    rest: {
      title: 'Nothing to break',
      body: 'Take a day off, or a month. Nothing resets, and Miso will be glad to see you.',
    },
  },
  position: 'Card {{number}} of {{total}}',
  next: 'Next',
  permissionsTitle: 'Only if you like',
  permissionsIntro: 'Soak works fine either way, and you can change your mind in Settings.',
  permissions: {
    alerts: {
      title: 'Soft nudges',
      body: 'For the tasks and routines you choose, and when a focus timer ends. Never about what you left undone.',
      ask: 'Allow notifications',
      allowed: 'Notifications are on.',
      refused: "Notifications are off. That's fine.",
    },
    reminders: {
      title: 'Your Reminders app',
      body: 'Tasks with a reminder show up there too. Tick one off in either place and it counts.',
      ask: 'Sync with Reminders',
      allowed: 'Reminders sync is on.',
      refused: "Reminders sync is off. That's fine.",
    },
  },
  privacy: 'No account. Your planner lives on this phone.',
  haveBackup: 'I have a backup',
  finish: 'Continue',
} as const;

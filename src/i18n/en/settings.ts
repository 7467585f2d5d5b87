export const settings = {
  title: 'Settings',
  look: 'Look and feel',
  theme: {
    title: 'Theme',
    detail: 'Auto follows your phone.',
    system: 'Auto',
    light: 'Light',
    dark: 'Dark',
  },
  motion: {
    title: 'Reduce motion',
    detail: 'Things fade. Nothing falls.',
    byPhone: 'Your phone already asks for this, so Soak keeps still either way.',
  },
  day: 'Your day',
  dayStart: {
    title: 'A new day starts at',
    detail:
      "Until then it's still the day before. After it, open plans go quietly back to the basket.",
  },
  privacy: {
    section: 'Privacy',
    title: 'Your planner lives on this phone',
    promise:
      'Soak has no account, no adverts and no tracking, and it never goes online. What you say in Ramble is turned into text on the phone.',
    ios: "Your phone's own backups can include your planner. A Reminders list you sync with may travel through iCloud, and a paired watch gets your next tasks.",
    android:
      "Your planner is left out of Google's cloud backup, so export one of your own now and then. Android may still copy it straight to a new phone.",
    inView:
      "Widgets and notifications show task titles. An exported file isn't locked, so anyone who has it can read it.",
  },
  dayChanged: "That makes it {{day}} for now. Everything you've done is safe.",
} as const;

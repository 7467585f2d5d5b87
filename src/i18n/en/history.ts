export const history = {
  title: 'History',
  chooseDay: 'Choose a day to look back on.',
  checkIn: 'How you arrived',
  gladAbout: 'Glad about',
  empty: {
    today: { title: 'Today is still going', detail: 'Whatever you do or try is kept here.' },
    past: { title: 'A quiet day', detail: 'Those belong here too.' },
  },
  openAgain: 'Back in your plans',
  unreadable: "This month didn't open. Everything in it is still safe.",
} as const;

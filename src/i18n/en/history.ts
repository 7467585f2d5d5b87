export const history = {
  title: 'History',
  chooseDay: 'Choose a day to look back on.',
  checkIn: 'How you arrived',
  gladAbout: 'Glad about',
  quiet: { title: 'A quiet day', detail: 'Those belong here too.' },
  showMore: 'Show more',
  openAgain: 'Back in your plans',
  unreadable: "This month didn't open. Everything in it is still safe.",
} as const;

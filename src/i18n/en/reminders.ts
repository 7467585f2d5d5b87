export const reminders = {
  section: 'Reminders',
  sync: 'Sync with Reminders',
  syncDetail: 'Tasks with a reminder show there too. Tick them in either place.',
  refused:
    "Soak isn't allowed to use Reminders. Allow it in your phone's settings, then try again.",
  list: 'List',
  defaultList: 'Your default list',
  pickTitle: 'Which list?',
  pickBody: 'A list may sync through iCloud, and anyone you share it with can see these tasks.',
  noLists: "Soak can't see any lists just now. Check that Reminders has one, then come back.",
  stopped: {
    refused: "Sync is off, as Soak isn't allowed to use Reminders. Your tasks are safe.",
    listGone: 'Sync is off, as its list is no longer in Reminders. Your tasks are safe.',
  },
} as const;

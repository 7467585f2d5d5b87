export const common = {
  wordmark: 'soak',
  back: 'Back',
  close: 'Close',
  cancel: 'Cancel',
  save: 'Save',
  skip: 'Skip',
  delete: 'Delete',
  undo: 'Undo',
  undone: 'Back as it was.',
  dismiss: 'Dismiss',
  showMore: 'Show more',
  openSettings: 'Open phone settings',
  tryAgain: 'Try again',
  notSaved: "That didn't save. Nothing has changed.",
  done: 'Done',
  tried: 'Tried',
} as const;

export const form = {
  titleNeeded: 'Give it a few words first.',
  tooLong: "There's room for {{limit}} characters. Take out {{extra}} and it fits.",
  minutesBetween: 'Choose from {{min}} to {{max}} minutes.',
  shorter: 'Five minutes shorter',
  longer: 'Five minutes longer',
  clear: 'Clear',
  notSaved: "That didn't save. Your words are still here.",
  leaveTitle: 'Leave without saving?',
  leaveBody: "What you've written here isn't saved yet.",
  leave: 'Leave',
  stay: 'Keep editing',
} as const;

export const time = {
  today: 'Today',
  tomorrow: 'Tomorrow',
  anyTime: 'Any time',
  weekend: 'Weekend',
  nextWeek: 'Next week',
  minutes: '{{minutes}} min',
  hours: '{{hours}} h',
  hoursAndMinutes: '{{hours}} h {{minutes}} min',
  previousMonth: 'Previous month',
  nextMonth: 'Next month',
  pick: 'Pick',
  pickTitle: 'Pick a time',
  set: 'Set time',
} as const;

export const tabs = {
  Today: 'Today',
  Basket: 'Basket',
  Calendar: 'Calendar',
  More: 'More',
  add: 'Add a task',
  position: 'Tab {{number}} of {{total}}',
} as const;

export const trouble = {
  unopened: {
    title: "Soak can't open your planner just now",
    body: 'Nothing has been changed or removed. If your phone is low on space, making some room may help.',
  },
  newer: {
    title: 'Your planner is from a newer Soak',
    body: "It's safe and untouched. Update Soak and it will open again.",
  },
  crashed: {
    title: 'Something slipped',
    body: "It wasn't you. Everything you saved is safe.",
  },
} as const;

export const today = {
  greetings: { morning: 'Good morning', afternoon: 'Good afternoon', evening: 'Good evening' },
  ramble: 'Ramble',
  focus: 'Focus',
  reflect: 'Reflect',
  parts: { timed: 'Planned', anyTime: 'Today, any time' },
  startsIn: 'in {{length}}',
  nothingPlanned: "Nothing planned. That's allowed.",
} as const;

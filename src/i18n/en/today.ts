export const today = {
  greetings: { morning: 'Good morning', afternoon: 'Good afternoon', evening: 'Good evening' },
  ramble: 'Ramble',
  focus: 'Focus',
  reflect: 'Reflect',
  parts: { timed: 'Planned', anyTime: 'Today, any time' },
  startsIn: 'in {{length}}',
  nothingPlanned: "Nothing planned. That's allowed.",
  lighten: {
    title: 'Lighten today',
    question: 'What would you like to keep?',
    reassurance: 'The others wait in your basket, with no deadline.',
    sendAll: 'Send them all to the basket',
    sendRest: 'Send the rest to the basket',
  },
} as const;

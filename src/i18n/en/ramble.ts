export const ramble = {
  title: 'Ramble',
  transcript: 'Your ramble',
  transcriptHint: 'Say or type whatever is on your mind. Any order is fine.',
  welcome: {
    title: 'A muddle is welcome',
    body: 'Words like “tomorrow at 3” set a day and a time. The rest waits in your basket.',
  },
  listen: 'Start talking',
  stop: 'Stop listening',
  listening: 'Listening. Take your time.',
  privacy: 'Your voice stays on this phone.',
  problems: {
    denied: "Soak isn't allowed to use the microphone. You can type instead.",
    unavailable:
      "This phone can't turn speech into words by itself just now, and Soak never sends your voice away. You can type instead.",
    needsLanguage:
      'Your phone needs to download its language once to listen offline. You can type meanwhile.',
    silence: "Didn't catch that — try again or type.",
    interrupted: 'Listening stopped. Your words are still here, so carry on or type.',
  },
  download: 'Download the language',
  downloading: 'Your phone is fetching it. Try the microphone again in a little while.',
  notDownloaded: "That didn't download. It needs a connection, just this once.",
  makePlan: 'Make a plan',
  updatePlan: 'Update the plan',
  nothingToPlan: 'Say or type a few words first.',
  tooLong:
    "That's more than Ramble can hold at once. Your words are still here: there's room for {{limit, number}} characters, so take out {{extra, number}}.",
  plan: "Here's a plan",
  rest_one: 'These are the first {{first}}. One more stays in your ramble for the next plan.',
  rest_other:
    'These are the first {{first}}. The other {{count}} stay in your ramble for the next plan.',
  draft: {
    keep: 'Keep {{title}}',
    inNotes: 'All your words will be in its notes.',
    rename: 'Rename {{title}}',
    day: '{{day}}. Change the day of {{title}}',
    time: '{{time}}. Change the time of {{title}}',
  },
  keep_one: 'Keep 1 task',
  keep_other: 'Keep {{count}} tasks',
  keep_zero: 'Tick a task to keep it',
  kept_one: 'Kept 1 task {{places}}.',
  kept_other: 'Kept {{count}} tasks {{places}}.',
  keptApart: 'Kept {{count}} tasks: {{places}}.',
  places: {
    day: 'for {{day}}',
    calendar: 'on your calendar',
    basket: 'in your basket',
    counted: '{{count}} {{place}}',
  },
} as const;

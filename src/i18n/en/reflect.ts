export const reflect = {
  eveningTitle: 'This evening',
  daytimeTitle: 'Today so far',
  tally: {
    done: '{{done}} done.',
    tried: '{{tried}} tried.',
    both: '{{done}} done and {{tried}} tried.',
  },
  arrived: 'You arrived feeling {{mood}}, {{energy}}.',
  glad: "One thing I'm glad about",
  gladHint: 'However small (optional)',
  save: 'Save and rest',
  saved: 'Saved. You can find it in History.',
  invitation: {
    fresh: { title: 'Look back on today', detail: 'Close the day kindly, with Miso.' },
    again: { title: "Revisit today's reflection", detail: "It's saved, and yours to change." },
  },
  encouragements: {
    noFruit: [
      'Some days are just for soaking.',
      'The water is warm, fruit or no fruit.',
      "You don't have to earn your rest.",
      'Miso is glad you came by.',
      'Not everything that matters fits on a list.',
      'A quiet day is still a day well spent.',
    ],
    lowEnergy: [
      'You showed up on a low-energy day. That counts.',
      'You had little to spare, and still gave some.',
      'Slow steps are still steps.',
      'Tired, and here anyway. Time for a soak.',
    ],
    lowMood: [
      'The day felt heavy, and you still moved something.',
      'Fruit from a hard day is worth a little more.',
      'Be as kind to yourself as you would be to a friend.',
      "It wasn't an easy start, and you began anyway.",
    ],
    tried: [
      'You gave it a go. The bath counts that too.',
      'Starting is the hard part, and you started.',
      'A try makes the same splash as a tick.',
      'What you tried today will be less strange next time.',
    ],
    plenty: [
      'What a bathful. Put your feet up.',
      'Miso can hardly see the water for yuzu.',
      "That was a full day. Tomorrow needn't match it.",
      'Look at all that fruit. Every one was you.',
    ],
    steady: [
      'Small things add up to a warm bath.',
      'What you did today is enough.',
      'Something is lighter now, because of you.',
      'You made a little room for tomorrow.',
      'Miso noticed, and is quietly pleased.',
    ],
  },
} as const;

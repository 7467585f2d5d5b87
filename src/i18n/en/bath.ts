export const bath = {
  fruit: '{{count}} fruit',
  depths: [
    'The water is warm.',
    'Miso lets out a sigh.',
    'Miso is settling in.',
    'Miso is very glad of you.',
    'Miso could not be happier.',
  ],
} as const;

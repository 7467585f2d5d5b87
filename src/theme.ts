const light = {
  page: '#faf9f5',
  card: '#ffffff',
  edge: '#e6e5de',
  outline: '#848d88',
  text: '#171c1a',
  soft: '#5f6a66',
  accent: '#12745a',
  onAccent: '#ffffff',
  wash: '#e4f3ec',
  warm: '#7a5a00',
  warmWash: '#fcf2d3',
  scrim: '#0b0f1080',
} as const;

export type Colour = keyof typeof light;
export type Palette = Record<Colour, `#${string}`>;

const dark: Palette = {
  page: '#0b0f10',
  card: '#141a1c',
  edge: '#242c2e',
  outline: '#6c7877',
  text: '#f3f6f4',
  soft: '#9aa6a4',
  accent: '#93e2c0',
  onAccent: '#08130e',
  wash: '#1a2e29',
  warm: '#f2d27a',
  warmWash: '#2b2716',
  scrim: '#000000a6',
};

export const schemes: Record<'light' | 'dark', Palette> = { light, dark };

export const metrics = {
  margin: 20,
  gap: 12,
  cardRadius: 20,
  fieldRadius: 14,
  /** The smallest thing a thumb is asked to hit. */
  target: 44,
  buttonHeight: 52,
  /** On a tablet the content is one centred column of this width. */
  column: 600,
} as const;

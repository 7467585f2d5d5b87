import { schemes } from './theme';

const channelsOf = (hex) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16) / 255);

// WCAG 2's relative luminance and contrast ratio.
function luminance(hex) {
  const [red, green, blue] = channelsOf(hex).map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colours) {
  const [darker, lighter] = colours.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

/** A hue within 30 degrees of pure red. */
function isRed(hex) {
  const [red, green, blue] = channelsOf(hex);
  return red - Math.max(green, blue) > Math.abs(green - blue);
}

const TEXT_ON_GROUND = [
  ...['text', 'soft', 'accent', 'warm'].flatMap((text) =>
    ['page', 'card', 'wash', 'warmWash'].map((ground) => [text, ground]),
  ),
  ['onAccent', 'accent'],
];

describe.each(Object.entries(schemes))('the %s theme', (_, colours) => {
  it('has no red', () => {
    expect(Object.values(colours).filter(isRed)).toEqual([]);
  });

  it('keeps a contrast of 4.5 for all text', () => {
    expect(
      TEXT_ON_GROUND.filter(([text, ground]) => contrast(colours[text], colours[ground]) < 4.5),
    ).toEqual([]);
  });
});

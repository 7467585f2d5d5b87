const channelsOf = (hex) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16) / 255);

// WCAG 2's relative luminance and contrast ratio.
function luminance(hex) {
  const [red, green, blue] = channelsOf(hex).map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

export function contrast(...colours) {
  const [darker, lighter] = colours.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

/** A hue within 30 degrees of pure red. */
export function isRed(hex) {
  const [red, green, blue] = channelsOf(hex);
  return red - Math.max(green, blue) > Math.abs(green - blue);
}

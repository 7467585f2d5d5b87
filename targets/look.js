const tsx = require('tsx/cjs/api');

const { light, dark } = tsx.require('../src/theme.ts', module.filename).schemes;

/** The colours that _shared/Look.swift names. `pick` is given each one's light and dark value. */
function colours(pick) {
  const colour = (name) => pick({ light: light[name], dark: dark[name] });
  return {
    $accent: colour('accent'),
    card: colour('card'),
    outline: colour('outline'),
    soft: colour('soft'),
    text: colour('text'),
  };
}

/** Paths start from a target's own folder. */
const images = {
  resting: '../../assets/widget/resting.png',
  yuzu: '../../assets/widget/yuzu.png',
};

module.exports = { colours, images };

import { contrast, isRed } from '../test/support/colours';
import { schemes } from './theme';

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

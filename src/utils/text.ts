import { splitGraphemes } from 'unicode-segmenter/grapheme';

/** Counts code points, as SQLite's `length` does. */
export function textLength(text: string): number {
  return [...text].length;
}

/** The longest start of the text that fits the limit and ends between two whole characters. */
export function cutToFit(text: string, limit: number): string {
  let kept = '';
  let room = limit;
  for (const character of splitGraphemes(text)) {
    room -= textLength(character);
    if (room < 0) break;
    kept += character;
  }
  return kept.trimEnd();
}

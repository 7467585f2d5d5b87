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

const BRIEF_LIMIT = 48;
const RIGHT_TO_LEFT = /[\u0590-\u08ff]/;

/** A title as a message quotes it: short enough to leave room, and unable to turn the sentence round. */
export function inSentence(title: string): string {
  const brief = textLength(title) > BRIEF_LIMIT ? `${cutToFit(title, BRIEF_LIMIT)}…` : title;
  return RIGHT_TO_LEFT.test(brief) ? `\u2068${brief}\u2069` : brief;
}

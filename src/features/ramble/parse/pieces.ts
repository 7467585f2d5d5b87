import { NOTES_LIMIT } from '../../../types/text';
import { endsPhrase, WEEKDAY } from './grammar';
import { tidied } from './wording';

export type Piece = {
  words: string;
  /** Where it starts in the transcript. */
  index: number;
  /** What parts it from the piece before. */
  follows: 'gap' | 'stop' | 'then';
  endsInColon: boolean;
};

const SHORTEST_PIECE = 3;

const LINE_BREAK = /[\n\r\v\f\u0085\u2028\u2029]\s*/;
const SENTENCE_END = /(?<![.!?…;])[.!?…;]+(?=\s|$)|(?<=[.!?]["”’)]) |[•。]/;
const AND_THEN =
  /\b(?<!now )and,?\s+then\b|,\s*then\b|\boh,? and\b|\band(?= I (?:also )?(?:need|have) to\b)/;
const OPENS_WITH_THEN = /^ *(?:then|after that)\b/i;
// "1. milk 2. eggs", on one line.
const NEXT_NUMBER = / (?=\d\d?[.)] )(?<!\bat )(?<=(?:^|\n)1[.)] .*)/;
const BREAKS = [LINE_BREAK, SENTENCE_END, AND_THEN, NEXT_NUMBER, /$/];
const BREAK = new RegExp(BREAKS.map(({ source }) => source).join('|'), 'gi');
const ONE_NOTE = new RegExp(`.{1,${NOTES_LIMIT}}(?= |$)|.{1,${NOTES_LIMIT}}`, 'gu');

// What can come before a full stop that ends no sentence.
const NEVER_LAST = /(?:^\W*\d{1,3}|\b(?:dr|mr|mrs|ms|mx|prof|rev|mt|vs|approx|e\.g|i\.e))$/i;
const SAINT = /\b(?:at|to|in|from|call|ring|visit|email) St$/i;
// "Email J. Smith", but not "buy vitamin D. Call mum".
const INITIAL = /(?<!\b(?:[Vv]itamin|[Pp]lan|[Ff]lat|[Pp]art|[Rr]oom)) (?:[A-Z]\.)*[A-Z]$/;
// "Tomorrow at 3 p.m. call mum".
const OPENING_TIME = /^\W*(?:(?:on )?\w+day,? |tomorrow,? |tonight,? )?(?:at )?[\d:.]+ ?[ap]\.m$/i;
// These end a sentence unless what follows carries it on.
const SOMETIMES_LAST =
  /(?:[ap]\.m|\b(?:etc|st|rd|ave|no|appt|dept|mins?|hrs?|ltd|jan|feb|aug|sept?|oct|nov|dec|mon|tues?|wed|thur?s?|fri|sat|sun))$/i;
const CLOSING_WEEKDAY = new RegExp(`^ ${WEEKDAY}(?:$|[.!?\\r\\n])`, 'i');
// Enough to hold an abbreviation and the words around it.
const NEARBY = 40;

function isAbbreviation(before: string, after: string): boolean {
  if ([NEVER_LAST, SAINT, OPENING_TIME].some((pattern) => pattern.test(before))) return true;
  if (INITIAL.test(before)) return /^ [A-Z]/.test(after);
  const carriesOn =
    /^ \d/.test(after) ||
    CLOSING_WEEKDAY.test(after) ||
    (/^ [a-z]/.test(after) && endsPhrase(after));
  return carriesOn && SOMETIMES_LAST.test(before);
}

function kindOfBreak(mark: string): Piece['follows'] {
  if (/then$/i.test(mark)) return 'then';
  return /\n\s*\n|\r\s*\r/.test(mark) ? 'gap' : 'stop';
}

/** Splits at sentence ends, "and then" and line breaks, and wherever notes could hold no more. */
export function splitIntoPieces(transcript: string): Piece[] {
  // One space for one character, so that an index holds for the transcript too.
  const text = transcript.replace(/[\p{Zs}\t\0\u200B\uFEFF]/gu, ' ');
  const pieces: Piece[] = [];
  let index = 0;
  let follows: Piece['follows'] = 'gap';

  for (const { 0: mark, index: end } of text.matchAll(BREAK)) {
    const before = text.slice(Math.max(index, end - NEARBY), end);
    if (mark === '.' && isAbbreviation(before, text.slice(end + 1, end + NEARBY))) continue;

    for (const said of text.slice(index, end).match(ONE_NOTE) ?? []) {
      const words = tidied(said);
      if (follows === 'stop' && OPENS_WITH_THEN.test(said)) follows = 'then';
      if (words.length >= SHORTEST_PIECE) {
        pieces.push({ words, index, follows, endsInColon: said.trimEnd().endsWith(':') });
        follows = 'stop';
      }
      index += said.length;
    }
    index = end + mark.length;
    if (follows === 'stop') follows = kindOfBreak(mark);
  }
  return pieces;
}

const wordSet = (words: string) => new Set(words.split(/\s+/));

// Words that start a new part of a sentence, so what comes before them describes nothing.
const LINKING_WORDS = wordSet(`
  about actually after again and around as at because before between but by for from hopefully i
  if in instead latest maybe next not on once or otherwise outside please probably re regarding
  sharp so sometime then this though to too unless via we when while with
  today tonight tomorrow tmrw monday tuesday wednesday thursday friday saturday sunday
`);

const TALKING_ABOUT = wordSet(`
  a about after an another any before each every except for from his its last make my not of
  our re since some than that the their till to until was your
`);

export const WEEKDAY = '(?:mon|tues|wednes|thurs|fri|satur|sun)day';

/** Whether the text after some words leaves them standing: "at 3 with Sam", not "at 3 flats". */
export function endsPhrase(after: string): boolean {
  if (/^(?:$|[.,:!?)](?:\s|$)|\s[^\p{L}\p{N}%°])/u.test(after)) return true;
  const nextWord = /^\s(\p{L}+)/u.exec(after)?.[1];
  return nextWord !== undefined && LINKING_WORDS.has(nextWord.toLowerCase());
}

/** Whether the text before a day or a time makes it a topic: "pack for Friday", "the 3pm bus". */
export function introducesTopic(before: string): boolean {
  const lastWord = before.trimEnd().split(' ').at(-1);
  return lastWord ? TALKING_ABOUT.has(lastWord.toLowerCase()) : false;
}

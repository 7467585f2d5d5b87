import { cutToFit, textLength } from '../../../utils/text';

const LIST_MARK = /[-–—*+>·◦▪‣●○☐☑✓✔]+(?!\d)|#+ |\(?\d{1,3}[.)](?!\d)|[a-z]\) |\[[ x]?\]/;
const OPENER =
  /(?:oh|ok|okay|so(?! many| much)|and|also|then|plus(?=,| i )|anyway|actually|yeah|after that|i think(?= i))(?![^ ,])|(?:well|right|like|first|next|finally),/;
const INTENTION =
  /(?:(?:i(?:['’]ve|['’]ll| have)? )?(?:(?:really|also|still|just) )?(?:need to|have to|got to|gotta|want to|ought to)|i (?:really |also )?(?:should|must)(?: really| probably)?|remind me to|remember to|(?:don['’]?t|do not|not) forget to)(?![^ ,])/;
const PREAMBLE = new RegExp(
  `^(?:[ ,:]|${LIST_MARK.source}|${OPENER.source}|${INTENTION.source})+`,
  'i',
);
// Not in capitals, where ER is a place.
const HESITATION = /(?:^|,? )(?:[Uu]m+|[Uu]h+m?|[Ee]rm?|[Hh]m+)(?:,|(?= |$))/g;
const LOOSE_END = /(?<![ ,.:–—-])[ ,.:–—-]+$|,? and$/i;

/** Drops list marks, hesitations, openers such as "I need to", and stray punctuation. */
export function tidied(said: string): string {
  const words = said
    .replace(/\s+/g, ' ')
    .replace(/^ ?["“]([^"“”]*)["”] ?$/, '$1')
    .replace(HESITATION, '')
    .replace(/ ?\( ?\)| (?=,)/g, '')
    .replace(/,+/g, ',')
    .replace(PREAMBLE, '')
    .replace(LOOSE_END, '');
  return /[\p{L}\p{N}\p{So}]/u.test(words) ? words : '';
}

/** Caps lock, as opposed to an acronym such as MOT. */
export function isShouted(words: string): boolean {
  return !/\p{Ll}/u.test(words) && /\p{Lu}{5}|\p{Lu} \p{Lu}/u.test(words);
}

/** Leaves iPhone and example.com as they are. */
export function capitalised(words: string): string {
  return words.replace(/^\p{Ll}(?!\p{Lu}|\S*[.@/]\S)/u, (letter) => letter.toUpperCase());
}

export function cutAtWord(text: string, limit: number): string {
  if (textLength(text) <= limit) return text;
  const fitting = cutToFit(text, limit);
  const lastSpace = text.lastIndexOf(' ', fitting.length);
  return lastSpace > 0 ? text.slice(0, lastSpace) : fitting;
}

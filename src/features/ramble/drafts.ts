import type { Plan } from '../../types/task';
import { TITLE_LIMIT } from '../../types/text';
import { textLength } from '../../utils/text';
import { SOMEDAY } from '../tasks/plan';
import type { Phrase, Reading } from './parse/readPiece';
import { capitalised, cutAtWord, isShouted, tidied } from './parse/wording';

export type Draft = Plan & {
  title: string;
  keep: boolean;
  /** What was said, so that words which left the title can return to it. */
  phrases: Phrase[];
};

const wordsOf = (phrases: Phrase[]) => phrases.map(({ text }) => text).join('');

/** What was said, less the words that the plan says for it. */
function titleFor(phrases: Phrase[], plan: Plan): string {
  const words = tidied(wordsOf(phrases.filter(({ sets }) => !sets || plan[sets] === null)));
  const calm = isShouted(wordsOf(phrases)) ? words.toLowerCase() : words;
  return cutAtWord(capitalised(calm), TITLE_LIMIT);
}

export function toDraft({ phrases, plan }: Reading): Draft {
  // A day or a time with no task beside it is kept as words.
  const kept = titleFor(phrases, plan) === '' ? SOMEDAY : plan;
  return { ...kept, title: titleFor(phrases, kept), keep: true, phrases };
}

/** All that was said, when a title could not hold it. */
export function notesOf({ phrases }: Draft): string {
  const said = wordsOf(phrases);
  return textLength(said) > TITLE_LIMIT ? said : '';
}

/** Removing a date or a time returns its words to the title: at the end, if that was rewritten. */
export function replanned(draft: Draft, plan: Plan): Draft {
  const { title, phrases } = draft;
  if (title === titleFor(phrases, draft))
    return { ...draft, ...plan, title: titleFor(phrases, plan) };

  const returning = phrases
    .filter(({ sets }) => sets && draft[sets] !== null && plan[sets] === null)
    .map(({ text }) => text)
    .filter((text) => !title.includes(text));
  return { ...draft, ...plan, title: [title, ...returning].join(' ') };
}

/** After the transcript changes, a draft that comes out as it did before keeps its edits. */
export function withEarlierEdits(fresh: Draft[], earlier: Draft[], edited: Draft[]): Draft[] {
  const unclaimed = earlier.map((draft) => JSON.stringify(draft));
  return fresh.map((draft) => {
    const index = unclaimed.indexOf(JSON.stringify(draft));
    if (index === -1) return draft;
    unclaimed[index] = '';
    return edited[index] ?? draft;
  });
}

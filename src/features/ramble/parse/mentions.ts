import { casual, Chrono, type ParsedResult, type Refiner } from 'chrono-node/en';
import { parseISO } from 'date-fns/parseISO';
import type { Day } from '../../../types/time';
import { EXTRA_PARSERS } from './extraParsers';

/** Some words of a piece, with all that comes before and after them. */
export type Span = { before: string; text: string; after: string };

/** Words that chrono takes for a day or a time. Most of our rules are about when not to believe it. */
export type Mention = Span & { reading: ParsedResult['start']; isRange: boolean };

const endOf = ({ index, text }: ParsedResult) => index + text.length;

const longestOfOverlaps: Refiner = {
  refine(_, results) {
    const kept: typeof results = [];
    for (const result of [...results].sort((a, b) => a.index - b.index || endOf(b) - endOf(a))) {
      const last = kept.at(-1);
      if (!last || result.index >= endOf(last)) kept.push(result);
    }
    return kept;
  },
};

// Chrono's own refiners merge a day with its time, and each has to be able to return to a title alone.
const chrono = new Chrono({
  parsers: [...casual.parsers, ...EXTRA_PARSERS],
  refiners: [longestOfOverlaps],
});

export function findMentions(words: string, today: Day): Mention[] {
  return chrono.parse(words, parseISO(`${today}T12:00`)).map((result) => {
    const text = result.text.replace(/^[\s,(]+|[\s,)]+$/g, '');
    const start = words.indexOf(text, result.index);
    return {
      before: words.slice(0, start),
      text,
      after: words.slice(start + text.length),
      reading: result.start,
      isRange: Boolean(result.end),
    };
  });
}

/** Takes in the words on either side that belong with it, such as "by" or "sharp". */
export function widened(mention: Mention, leadIn: RegExp, tail: RegExp): Mention {
  const lead = leadIn.exec(mention.before)?.[0] ?? '';
  const trail = tail.exec(mention.after)?.[0] ?? '';
  return {
    ...mention,
    before: mention.before.slice(0, mention.before.length - lead.length),
    text: lead + mention.text + trail,
    after: mention.after.slice(trail.length),
  };
}

/** The text that parts two spans, or null if the second does not come after the first. */
export function textBetween(first: Span, second: Span): string | null {
  const length = second.before.length - first.before.length - first.text.length;
  return length < 0 ? null : first.after.slice(0, length);
}

export function isRightBefore(first: Span, second: Span): boolean {
  const between = textBetween(first, second);
  return between !== null && /^[ ,.@–-]*(?:the )?$/i.test(between);
}

/** Part of a link, a price or a longer word. */
export function isEmbedded({ before, after }: Span): boolean {
  return /[^\s(,]$/.test(before) || /^[./@-]?[\p{L}\p{N}]/u.test(after);
}

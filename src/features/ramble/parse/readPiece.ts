import type { Plan } from '../../../types/task';
import type { Moment } from '../../../types/time';
import { dayOfPlan } from '../../../utils/plannerDay';
import { findDayWords, type DayWords } from './dayWords';
import { WEEKDAY } from './grammar';
import { findMentions, isRightBefore, textBetween, type Mention, type Span } from './mentions';
import { findTimeWords, planAt } from './timeWords';

/** A run of a piece's words, and the part of its plan that they set. */
export type Phrase = { text: string; sets?: keyof Plan };

export type Reading = {
  phrases: Phrase[];
  plan: Plan;
  /** The day that it speaks of, or was handed. */
  day: DayWords | undefined;
};

// A run-on longer than this holds many things, and no one date is right for all of them.
const LONGEST_DATED = 400;
const UNREAD_DAY = new RegExp(
  `\\b(?:${WEEKDAY}s|weds|next wk|fortnight|on (?:christmas|new year|my birthday|\\w+ day))\\b`,
  'i',
);

/** The one day that a piece plans for. Failing that, a day with no date. */
function chooseDay(days: DayWords[]): DayWords | undefined {
  const clear = days.filter(({ date }) => date !== null);
  const [first = days[0]] = clear;
  if (!first) return undefined;
  return clear.every(({ date }) => date === first.date) ? first : { ...first, date: null };
}

/** In "call today to book Friday's table at 7", the time is not the call's. */
function belongsTo(time: Mention, day: DayWords, days: DayWords[]): boolean {
  if (isRightBefore(day, time) || isRightBefore(time, day)) return true;
  const isOtherClause = /\b(?:and|but)\b/i.test(textBetween(time, day) ?? '');
  return !isOtherClause && days.every(({ date }) => date !== null);
}

function toPhrases(words: string, spans: Record<keyof Plan, Span | undefined>): Phrase[] {
  const inOrder = (['date', 'startTime'] as const)
    .flatMap((sets) => (spans[sets] ? [{ ...spans[sets], sets }] : []))
    .sort((a, b) => a.before.length - b.before.length);
  const phrases: Phrase[] = [];
  let taken = 0;
  for (const { before, text, sets } of inOrder) {
    phrases.push({ text: words.slice(taken, before.length) }, { text, sets });
    taken = before.length + text.length;
  }
  return [...phrases, { text: words.slice(taken) }];
}

/** A wrong date is worse than none, so words that leave a doubt set nothing. */
export function readPiece(words: string, now: Moment, handedDay?: DayWords): Reading {
  const mentions = words.length > LONGEST_DATED ? [] : findMentions(words, now.today);
  const days = findDayWords(mentions, now.today, handedDay);
  const ownDay = chooseDay(days);
  const day = ownDay ?? handedDay;
  const date = day?.date ?? null;

  const isDayInDoubt = day ? date === null : UNREAD_DAY.test(words);
  const times = isDayInDoubt ? [] : findTimeWords(mentions, days);
  const fitting = times.filter((time) => !ownDay || belongsTo(time, ownDay, days));
  const time = fitting.length === 1 ? fitting[0] : undefined;
  const plan = time
    ? planAt(time, { date, dayText: day?.text ?? '', now })
    : { date, startTime: null };

  return {
    // "2 to 4pm" says more than its start does, so it stays in the title.
    phrases: toPhrases(words, {
      date: ownDay?.date ? ownDay : undefined,
      startTime: time?.isRange ? undefined : time,
    }),
    plan,
    // A time that has moved on to tomorrow hands that day on, as if it had been said.
    day:
      day ??
      (time && dayOfPlan(plan, now) !== now.today
        ? { ...time, text: '', date: plan.date }
        : undefined),
  };
}

import { daySchema, type Day } from '../../../types/time';
import { shiftDay, weekdayOf } from '../../../utils/days';
import { endsPhrase, introducesTopic } from './grammar';
import { isEmbedded, isRightBefore, textBetween, widened, type Mention } from './mentions';

/** Its date is null when the words speak of a day but do not clearly plan for it. */
export type DayWords = Mention & { date: Day | null };

const LEAD_IN = /\b(?:(?:is|on|by|later|sometime|this(?: coming)?) )+(?:the )?$/i;
const PART_OF_DAY = /^ (?:in the )?(?:morning|lunchtime|afternoon|evening|night)\b/i;

const THIS_PART_OF_DAY = /\bthis (?:morning|afternoon|evening)/i;
const TODAY_OR_TOMORROW = /\b(?:today|tonight|tom\w+|tmr?w?|2mor\w+)\b/i;
// "Sun cream", "I sat down", "the 3rd floor".
const ALSO_A_WORD = /^(?:on )?(?:sun|sat|wed|mon|\d+(?:st|nd|rd|th))$/i;
// A weekend has two days, and 3/4 two readings.
const VAGUE = /weekend|weekday|\b(?:last|past)\b|\d[/.]\d|\b\d\d?-\d\d?-\d/i;
// "Black Friday", "a week on Friday".
const NAMED_OR_COUNTED =
  /\b(?:black|good|easter|cyber|shrove|ash|palm|first|second|third|fourth|following|other|week|weeks|fortnight) $/i;
// In "work on Sunday school songs", the "on" belongs to the verb.
const TAKES_ON = /\b(?:work|start|focus|decide|notes|feedback|put|try) $/i;
// "Monday's slides", "Friday week".
const OWNS_OR_SHIFTS = /^(?:['’]s| week| fortnight| after next)\b/i;

// "The shoes I bought on Saturday".
const IN_THE_PAST =
  /\b(?:(?:was|were) \w+|did|sent|bought|got|went|came|saw|met|ordered|borrowed) $/i;
const JOINS_DAYS = /^ ?(?:to|till|until|through|in|of|after|before|[–-]|) ?$/i;

function isWeekday({ reading }: Mention): boolean {
  return reading.isCertain('weekday') && !reading.isCertain('day');
}

function isMonthAlone({ reading }: Mention): boolean {
  return reading.isCertain('month') && !reading.isCertain('day');
}

function speaksOfDay(mention: Mention, mentions: Mention[]): boolean {
  const { before, text, after, reading } = mention;
  if (reading.isCertain('hour')) return false;
  if (ALSO_A_WORD.test(text)) {
    const isIntroduced = /^on /i.test(text) || LEAD_IN.test(before);
    const hasCompany = mentions.some(
      (other) => isRightBefore(mention, other) || isRightBefore(other, mention),
    );
    return hasCompany || (isIntroduced && endsPhrase(after));
  }
  // April, May and June are people too.
  if (isMonthAlone(mention)) return /\bin $/i.test(before);
  const units = ['day', 'weekday', 'month', 'year'] as const;
  return THIS_PART_OF_DAY.test(text) || units.some((unit) => reading.isCertain(unit));
}

function dateOf(mention: Mention, today: Day): Day | null {
  const { text, reading, isRange } = mention;
  if (isRange || isMonthAlone(mention) || VAGUE.test(text)) return null;
  if (isWeekday(mention) && !/\bnext\b/i.test(text)) {
    return shiftDay(today, (Number(reading.get('weekday')) - weekdayOf(today) + 7) % 7);
  }
  // "In 30 days" is as often how long as when.
  if (reading.tags().has('result/relativeDate') && !TODAY_OR_TOMORROW.test(text)) return null;
  const units = ['year', 'month', 'day'] as const;
  const date = units.map((unit) => String(reading.get(unit)).padStart(2, '0')).join('-');
  return date >= today && daySchema.safeParse(date).success ? date : null;
}

/** "Friday the 15th" is one day, provided that the 15th is a Friday. */
function joinWeekdaysToDates(days: DayWords[]): DayWords[] {
  const joined: DayWords[] = [];
  for (const day of days) {
    const weekday = joined.at(-1);
    if (weekday && isWeekday(weekday) && /\d/.test(day.text) && isRightBefore(weekday, day)) {
      const agree = weekday.date && day.date && weekdayOf(weekday.date) === weekdayOf(day.date);
      const text = weekday.text + textBetween(weekday, day) + day.text;
      joined.splice(-1, 1, { ...day, before: weekday.before, text, date: agree ? day.date : null });
    } else {
      joined.push(day);
    }
  }
  return joined;
}

function plansForDay(day: Mention, mentions: Mention[]): boolean {
  const { before, text, after } = day;
  if (isEmbedded(day) || introducesTopic(before)) return false;
  if (NAMED_OR_COUNTED.test(before) || OWNS_OR_SHIFTS.test(after)) return false;
  if (isWeekday(day) && IN_THE_PAST.test(before)) return false;
  if (before === '' || endsPhrase(after)) return true;
  // A weekday can describe the next word, as in "Sunday roast". "Tomorrow" does so only in a name.
  if (TODAY_OR_TOMORROW.test(text) && text === text.toLowerCase()) return true;
  if (/^on /i.test(text) && !TAKES_ON.test(before) && !/^ \d/.test(after)) return true;
  return mentions.some((other) => isRightBefore(day, other) && /\D/.test(other.text));
}

/** "Monday to Friday" and "Friday in two weeks" do not mean their first day. */
function isSpanOfDays(first: Mention, second: Mention | undefined): boolean {
  const between = second && textBetween(first, second);
  return typeof between === 'string' && JOINS_DAYS.test(between);
}

/** After "next week" or "in March", Friday need not be the coming one. */
function pointsFurtherOn(day: DayWords | undefined): boolean {
  if (!day || day.date !== null) return false;
  return isMonthAlone(day) || /^(?:next|in) .*(?:week|month)/i.test(day.text);
}

export function findDayWords(mentions: Mention[], today: Day, handedDay?: DayWords): DayWords[] {
  const days = joinWeekdaysToDates(
    mentions
      .filter((mention) => speaksOfDay(mention, mentions))
      .map((mention) => ({ ...mention, date: dateOf(mention, today) })),
  );
  const isFurtherOn = [...days, handedDay].some(pointsFurtherOn);
  return days.map((day, position) => {
    const whole = widened(day, LEAD_IN, PART_OF_DAY);
    const isClear =
      plansForDay(whole, mentions) &&
      !isSpanOfDays(whole, days[position + 1]) &&
      !(isFurtherOn && isWeekday(day));
    return { ...whole, date: isClear ? day.date : null };
  });
}

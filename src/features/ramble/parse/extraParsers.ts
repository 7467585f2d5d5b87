import type { Parser } from 'chrono-node/en';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';

const HOURS = 'one two three four five six seven eight nine ten eleven twelve'.split(' ');
const MINUTES: Record<string, number> = {
  'twenty five': 25,
  'thirty five': 35,
  'forty five': 45,
  'fifty five': 55,
  'oh five': 5,
  'a quarter': 15,
  quarter: 15,
  half: 30,
  five: 5,
  ten: 10,
  fifteen: 15,
  twenty: 20,
  thirty: 30,
  forty: 40,
  fifty: 50,
};

const HOUR = `${HOURS.join('|')}|1[0-2]|[1-9]`;
const MINUTE = Object.keys(MINUTES).join('|').replaceAll(' ', '[ -]');
const SPOKEN_TIME = new RegExp(
  `\\b(?:at )?(?:(${MINUTE}|[12]?[05](?= past)) (past|to) |(half) )?(${HOUR})(?:[ -](${MINUTE})|[:. ]([0-5]\\d))?` +
    `(?: ?o\\W?clock|[ -]?ish)?(?: ?([ap])\\.?m\\b\\.?| noon)?(?!\\w)`,
  'i',
);

function minutesIn(words = '0'): number {
  return MINUTES[words.replace('-', ' ')] ?? Number(words);
}

/** "At three", "half past two", "quarter to five", "seven thirty pm", "3ish". */
const spokenTime: Parser = {
  pattern: () => SPOKEN_TIME,
  extract(_, match) {
    const groups = Array.from(match, (group: string | undefined) => group?.toLowerCase());
    const [, offset, direction, half, hourWord = '', minuteWord, digits, meridiem] = groups;
    const namedHour = HOURS.includes(hourWord) ? HOURS.indexOf(hourWord) + 1 : Number(hourWord);
    const minutes = minutesIn(offset ?? half ?? minuteWord ?? digits);
    const hour = direction === 'to' ? namedHour - 1 || 12 : namedHour;
    const minute = direction === 'to' ? 60 - minutes : minutes;
    if (!meridiem) return { hour, minute };
    return { hour: (hour % 12) + (meridiem === 'p' ? 12 : 0), minute };
  },
};

const monthOf = (date: Date) => ({ year: date.getFullYear(), month: date.getMonth() + 1 });

/** "The 15th" is the next one, today included. */
const dayOfMonth: Parser = {
  pattern: () => /\b(\d{1,2})(?:st|nd|rd|th)\b/i,
  extract({ refDate }, match) {
    const day = Number(match[1]);
    return { ...monthOf(addMonths(refDate, day < refDate.getDate() ? 1 : 0)), day };
  },
};

/** Unread, "tommorow at 3" would land on today. */
const misspeltTomorrow: Parser = {
  pattern: () => /\b(?:tomm?orr?ow?|tomoz|tmw|2morr?ow?)\b/i,
  extract({ refDate }) {
    const tomorrow = addDays(refDate, 1);
    return { ...monthOf(tomorrow), day: tomorrow.getDate() };
  },
};

export const EXTRA_PARSERS = [spokenTime, dayOfMonth, misspeltTomorrow];

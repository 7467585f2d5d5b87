import type { Plan } from '../../../types/task';
import type { Day, Moment } from '../../../types/time';
import { shiftDay } from '../../../utils/days';
import { isStillAhead, partOfDay, resolvePlan } from '../../../utils/plannerDay';
import { toTime } from '../../../utils/times';
import { endsPhrase, introducesTopic } from './grammar';
import { isEmbedded, isRightBefore, widened, type Mention, type Span } from './mentions';

const LEAD_IN = /(?:\b(?:(?:at|around|about|from) )+|[@~] ?)$/i;
const TAIL = /^(?: in the (?:morning|afternoon|evening)| at night| sharp| or so|[ -]?ish)+\b/i;

// 3pm, noon and 06:30 leave no doubt about the half of the day.
const NAMES_ITS_HALF = /[\d ][ap]\.?m\b|\bnoon|midday|midnight|(?<![\d:.])0\d[:.]/i;
const ONLY_A_CLOCK = /[\d ][ap]\.?m\b|noon|midday|night|morning|evening|clock|past|quarter/i;
const INTRODUCED = /^(?:at|around|@)|ish$/i;
// "Look at one", "priced at 4.50".
const TAKES_AN_AMOUNT = /\b(?:look(?:ing)?|priced?|sell|valued|capped|set|stuck|aim) $/i;
const OTHER_ZONE = /^ (?:UTC|GMT|CES?T|[ECMP][SD]?T)\b/i;

const MORNING = /morning/i;
const SAYS_MORNING = /^morning |\bin the morning\b/i;
const MORNING_TASK = /\b(?:breakfast|alarm|(?:wake|get) up)(?: tomorrow)? $/i;
const EVENING = /evening|night/i;
const EVENING_TASK = /\b(?:evening|night|dinner|supper|bed(?= at))\b/i;
const NIGHT = /night/i;
const LAST_AFTERNOON_HOUR = 6;
const NOON = 12;

function clockOf({ reading }: Mention) {
  return { hour: Number(reading.get('hour')), minute: Number(reading.get('minute')) };
}

/** Chrono also finds an hour in "now", "a second" and "3 a day". */
function readsClock({ text, reading }: Mention): boolean {
  if (!reading.isCertain('hour') || /\d ?[ap]$/i.test(text)) return false;
  return !reading.isCertain('day') && Number(reading.get('hour')) < 24;
}

/** Whether it could be nothing but a time. 3:16 could be a verse, and 3.50 a price. */
function isUnmistakable(time: Mention): boolean {
  const { hour, minute } = clockOf(time);
  const suitsClock = minute % 5 === 0 || hour > NOON || time.text.startsWith('0');
  return ONLY_A_CLOCK.test(time.text) || (time.text.includes(':') && suitsClock);
}

function plansForTime(time: Mention, days: Span[]): boolean {
  const { before, text, after } = time;
  if (isEmbedded(time) || OTHER_ZONE.test(after) || TAKES_AN_AMOUNT.test(before)) return false;
  const isOneOfTwo = /\d or $/i.test(before) || /^ or \d/i.test(after);
  if (isOneOfTwo) return false;

  const isIntroduced = INTRODUCED.test(text);
  // "By 5pm" is when it has to be over, which makes a poor start.
  if (!/^at /i.test(text) && (introducesTopic(before) || /\bby $/i.test(before))) return false;

  const dayBefore = days.find((day) => isRightBefore(day, time));
  const opens = before === '' || dayBefore?.before === '';
  const stands = opens || endsPhrase(after) || days.some((day) => isRightBefore(time, day));
  if (isUnmistakable(time)) return isIntroduced || stands || dayBefore !== undefined;

  const hasMinutes = /\d[:.]\d/.test(text);
  const runsOn = time.isRange || /^ (?:and|to) \d/i.test(after);
  if (!stands || runsOn) return false;
  return hasMinutes ? isIntroduced || dayBefore !== undefined : isIntroduced && isOnDial(time);
}

function isOnDial(time: Mention): boolean {
  const { hour } = clockOf(time);
  return hour >= 1 && hour <= NOON;
}

export function findTimeWords(mentions: Mention[], days: Span[]): Mention[] {
  return mentions
    .filter(readsClock)
    .map((mention) => widened(mention, LEAD_IN, TAIL))
    .filter((time) => plansForTime(time, days));
}

type Setting = { date: Day | null; dayText: string; now: Moment };

/** Puts a bare hour in its half of the day. */
function hourOf(time: Mention, { date, dayText, now }: Setting): number {
  const { hour, minute } = clockOf(time);
  if (NAMES_ITS_HALF.test(time.text) || !isOnDial(time)) return hour;

  const whenText = `${dayText} ${time.text}`;
  if (hour === NOON) return NIGHT.test(whenText) ? 0 : NOON;
  if (MORNING.test(whenText) || SAYS_MORNING.test(time.before) || MORNING_TASK.test(time.before))
    return hour;
  if (hour < LAST_AFTERNOON_HOUR && NIGHT.test(whenText)) return hour;

  const saysEvening =
    EVENING.test(whenText) || EVENING_TASK.test(time.before + time.text + time.after);
  const hasPassed = (date ?? now.date) === now.date && toTime(hour * 60 + minute) < now.time;
  return hour <= LAST_AFTERNOON_HOUR || saysEvening || hasPassed ? hour + NOON : hour;
}

export function planAt(time: Mention, setting: Setting): Plan {
  const { date, dayText, now } = setting;
  const hour = hourOf(time, setting);
  const startTime = toTime(hour * 60 + clockOf(time).minute);
  // "Friday night at 1" is on Saturday's date.
  const isAfterMidnight = hour < LAST_AFTERNOON_HOUR && NIGHT.test(dayText + time.text);
  if (isAfterMidnight) return { date: shiftDay(date ?? now.today, 1), startTime };
  const plan = resolvePlan({ date, startTime }, now);
  // Said in the evening, "wake up at 7" is for tomorrow.
  const isForTomorrow = date === null && partOfDay(now) === 'evening' && !isStillAhead(plan, now);
  return isForTomorrow ? { date: shiftDay(now.today, 1), startTime } : plan;
}

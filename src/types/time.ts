import { z } from 'zod';

/** A calendar date with no zone, as YYYY-MM-DD. Days compare as strings. */
export type Day = string;
/** A wall-clock time with no zone, as HH:mm. Times compare as strings. */
export type Time = string;
/** Milliseconds since 1970, UTC. */
export type Instant = number;

export const daySchema = z.string().date();
export const timeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);
export const instantSchema = z.number().int().safe();

export type WallClock = { date: Day; time: Time };

/** An instant as the planner sees it. */
export type Moment = WallClock & {
  instant: Instant;
  timeZone: string;
  dayStartHour: number;
  /** The planner's day, which is still yesterday's date until `dayStartHour`. */
  today: Day;
};

/** How the phone writes dates and times. */
export type Region = {
  locale: string;
  uses24HourClock: boolean;
  /** 1 is Monday and 7 is Sunday. */
  firstWeekday: number;
};

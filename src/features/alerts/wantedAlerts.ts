import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { t } from '../../i18n';
import { selectDayStartHour, selectFormats, selectToday } from '../../store/selectors';
import type { State } from '../../store/store';
import type { Alert } from '../../types/alert';
import type { FocusSession } from '../../types/focusSession';
import type { Day, Time, WallClock } from '../../types/time';
import { daysFrom, shiftDay } from '../../utils/days';
import { compareText } from '../../utils/lists';
import { isSmallHours } from '../../utils/plannerDay';
import { instantAt } from '../../utils/wallClock';
import { endOf } from '../focus/timer';
import { isWaitingOn } from '../routines/schedule';
import { hasReminder } from './hasReminder';

/** Android holds 50 waiting alerts and iOS 64. This leaves room for the end of a focus run. */
const MOST_WAITING = 45;
/** Otherwise a few daily routines would crowd out a task that is two weeks off. */
const KEPT_FOR_TASKS = 25;
const ROUTINE_DAYS_AHEAD = 28;

/** A task, or one day of a routine, at its time on the wall clock. */
type Occasion = WallClock & { kind: 'task' | 'routine'; id: string; title: string };

// A conversion calls into the platform, and the same ones are asked for after every change.
const rememberedInstant = lruMemoize(
  (date: Day, time: Time, timeZone: string) => instantAt({ date, time }, timeZone),
  { maxSize: 2 * MOST_WAITING },
);

function byWallClock(a: WallClock, b: WallClock): number {
  return compareText(a.date, b.date) || compareText(a.time, b.time);
}

function taskOccasions({ tasks }: State): Occasion[] {
  return tasks
    .filter(hasReminder)
    .map(({ id, title, date, startTime }) => ({ kind: 'task', id, title, date, time: startTime }));
}

const routineOccasions = createSelector(
  [
    (state: State) => state.routines,
    (state: State) => state.routineEntries,
    selectToday,
    selectDayStartHour,
  ],
  (routines, entries, today, dayStartHour): Occasion[] => {
    const days = daysFrom(today, ROUTINE_DAYS_AHEAD);
    return routines.flatMap((routine) => {
      const { id, title, timeOfDay: time } = routine;
      if (time === null) return [];
      return days
        .filter((day) => isWaitingOn(routine, entries, day))
        .map((day) => (isSmallHours(time, dayStartHour) ? shiftDay(day, 1) : day))
        .map((date) => ({ kind: 'routine', id, title, date, time }));
    });
  },
);

function alertFor(state: State, { kind, id, title, date, time }: Occasion): Alert {
  const at = rememberedInstant(date, time, state.now.timeZone);
  const body = t(`alerts.${kind}Body`, { time: selectFormats(state).time(time) });
  // The time is part of the id, so moving something to an hour that has passed cancels its alert.
  return { id: `${kind}/${id}/${at}`, at, title, body, subject: { kind, id } };
}

function focusAlerts(session: FocusSession): Alert[] {
  const { id } = session;
  const at = endOf(session);
  if (at === null) return [];
  return [
    {
      id: `focus/${id}/${at}`,
      at,
      title: t('alerts.focusTitle'),
      body: t('alerts.focusBody'),
      subject: { kind: 'focus', id },
    },
  ];
}

/**
 * Every alert that the phone should hold. Those from earlier today stay wanted while their subject
 * is open: one may still be on show, or be held back by Android and yet to ring.
 */
export function wantedAlerts(state: State): Alert[] {
  const occasions = [...taskOccasions(state), ...routineOccasions(state)].sort(byWallClock);
  const passed = occasions.filter((occasion) => byWallClock(occasion, state.now) <= 0);
  const ahead = occasions.slice(passed.length);
  const reserved = ahead.filter(({ kind }) => kind === 'task').slice(0, KEPT_FOR_TASKS);
  const waiting = [...new Set([...reserved, ...ahead])].slice(0, MOST_WAITING).sort(byWallClock);
  return [
    ...state.focusSessions.flatMap(focusAlerts),
    ...[...passed, ...waiting].map((occasion) => alertFor(state, occasion)),
  ];
}

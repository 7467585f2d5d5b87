import type { Routine, RoutineFields } from '../../types/routine';

export const BLANK_FIELDS: RoutineFields = {
  title: '',
  scheduleType: 'daily',
  weekdays: [],
  timesPerWeek: 3,
  timeOfDay: null,
  active: true,
};

export function toFields(routine: Routine): RoutineFields {
  const { title, scheduleType, weekdays, timeOfDay, active } = routine;
  const timesPerWeek = routine.timesPerWeek ?? BLANK_FIELDS.timesPerWeek;
  return { title, scheduleType, weekdays, timesPerWeek, timeOfDay, active };
}

/** Drops what was chosen for the other kinds of schedule. */
export function fromFields({ weekdays, timesPerWeek, ...fields }: RoutineFields) {
  return {
    ...fields,
    weekdays: fields.scheduleType === 'weekdays' ? weekdays : [],
    timesPerWeek: fields.scheduleType === 'timesPerWeek' ? timesPerWeek : null,
  };
}

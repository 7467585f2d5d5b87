import { blankTask } from '../../src/features/tasks/create';

export const SUNDAY = '2027-01-10';
export const MONDAY = '2027-01-11';
export const TUESDAY = '2027-01-12';
export const WEDNESDAY = '2027-01-13';
export const FRIDAY = '2027-01-15';

let tasksMade = 0;

/** An open task whose id is its title. Tasks sort in the order they are made. */
export function aTask(title, fields = {}) {
  return { ...blankTask(title, 0), title, sortIndex: ++tasksMade, ...fields };
}

export function aFinishedTask(title, day, fields = {}) {
  const completedAt = Date.parse(`${day}T12:00Z`);
  return aTask(title, { status: 'done', date: day, finishedOn: day, completedAt, ...fields });
}

/** A task that was planned for Sunday and came back on Monday. */
export function aReturnedTask(title, fields = {}) {
  return aTask(title, {
    returned: true,
    returnedOn: MONDAY,
    returnCount: 1,
    lastDate: SUNDAY,
    ...fields,
  });
}

/** A parent and its open steps, which all share the given fields. */
export function aFamily(title, stepTitles, fields = {}) {
  const parent = aTask(title, { ...fields, isContainer: true });
  return [parent, ...stepTitles.map((step) => aTask(step, { ...fields, parentId: title }))];
}

export function aRoutine(title, fields = {}) {
  return {
    id: title,
    title,
    scheduleType: 'daily',
    weekdays: [],
    timesPerWeek: null,
    timeOfDay: null,
    active: true,
    showUpCount: 0,
    createdAt: 0,
    deletedAt: null,
    ...fields,
  };
}

export function aRoutineEntry(routineId, date, fields = {}) {
  return { id: `${routineId} ${date}`, routineId, date, status: 'done', createdAt: 0, ...fields };
}

export function aCheckIn(date, fields = {}) {
  return { id: date, date, mood: 3, energy: 3, note: '', createdAt: 0, ...fields };
}

export function aReflection(date, fields = {}) {
  return { id: date, date, gladNote: '', fruitCount: 0, createdAt: 0, ...fields };
}

// SQLite would refuse some of these too, but only after the user had agreed, and without saying where.
import { t } from '../../i18n';
import type { AllRecords } from '../../types/backup';
import type { Task } from '../../types/task';
import { withReturnUndone } from '../rollover/rollover';
import { indexTasks, isOpen, type TaskIndex } from '../tasks/taskIndex';
import { BackupError } from './BackupError';

function refuse(cause: string): never {
  throw new BackupError(t('backup.refused.inconsistent', { cause }));
}

/** The first record with the same key as an earlier one. */
function findRepeat<T>(records: T[], keyOf: (record: T) => string): T | undefined {
  const seen = new Set<string>();
  for (const record of records) {
    const key = keyOf(record);
    if (seen.has(key)) return record;
    seen.add(key);
  }
  return undefined;
}

function checkIds(records: AllRecords): void {
  for (const [table, rows] of Object.entries(records)) {
    const repeat = findRepeat<{ id: string }>(rows, ({ id }) => id);
    if (repeat) refuse(t('backup.flaws.sameId', { table, id: repeat.id }));
  }
}

function checkPlan({ title, date, startTime, reminderOn, returned }: Task): void {
  if (startTime !== null && date === null) refuse(t('backup.flaws.timeWithoutDay', { title }));
  if (reminderOn && startTime === null) refuse(t('backup.flaws.reminderWithoutTime', { title }));
  if (returned && date !== null) refuse(t('backup.flaws.returnedWithDay', { title }));
}

function checkFinish(task: Task): void {
  const { title } = task;
  const stamps = [task.finishedOn, task.completedAt];
  if (isOpen(task) && stamps.some((stamp) => stamp !== null)) {
    refuse(t('backup.flaws.openButFinished', { title }));
  }
  if (!isOpen(task) && stamps.includes(null)) {
    refuse(t('backup.flaws.finishedWithoutDay', { title }));
  }
}

function checkFamily(tasks: TaskIndex, task: Task): void {
  const { title } = task;
  if (task.parentId !== null) {
    const parent = tasks.get(task.parentId);
    if (!parent) refuse(t('backup.flaws.parentAbsent', { title }));
    if (parent.parentId !== null) refuse(t('backup.flaws.stepOfStep', { title }));
  }
  const steps = tasks.stepsOf(task.id);
  if (task.isContainer && steps.length === 0) refuse(t('backup.flaws.stepsAbsent', { title }));
  if (!task.isContainer && steps.length > 0) refuse(t('backup.flaws.unmarkedParent', { title }));
  const statusOfSteps = steps.some(isOpen) ? 'open' : 'done';
  if (task.isContainer && task.status !== statusOfSteps) {
    refuse(t('backup.flaws.parentDisagrees', { title }));
  }
}

function checkTasks(tasks: TaskIndex): void {
  for (const task of tasks.all) {
    checkPlan(task);
    // A rollover can give a task its remembered plan back, so that plan has to hold too.
    if (task.returned) checkPlan(withReturnUndone(task));
    checkFinish(task);
    checkFamily(tasks, task);
  }
}

function checkRoutines({ routines, routineEntries }: AllRecords): void {
  const daysByRoutine = new Map<string, string[]>(routines.map(({ id }) => [id, []]));
  for (const { routineId, date } of routineEntries) {
    const days = daysByRoutine.get(routineId);
    if (!days) refuse(t('backup.flaws.routineAbsent', { date }));
    days.push(date);
  }

  for (const { id, title, scheduleType, weekdays, timesPerWeek, showUpCount } of routines) {
    if (scheduleType === 'weekdays' && weekdays.length === 0) {
      refuse(t('backup.flaws.noSchedule', { title }));
    }
    if (scheduleType === 'timesPerWeek' && timesPerWeek === null) {
      refuse(t('backup.flaws.noSchedule', { title }));
    }
    const days = daysByRoutine.get(id) ?? [];
    const date = findRepeat(days, (day) => day);
    if (date) refuse(t('backup.flaws.loggedTwice', { title, date }));
    if (showUpCount !== days.length) {
      refuse(t('backup.flaws.wrongTotal', { title, showUpCount, logged: days.length }));
    }
  }
}

function checkDays({ checkIns, reflections }: AllRecords): void {
  const checkIn = findRepeat(checkIns, ({ date }) => date);
  if (checkIn) refuse(t('backup.flaws.twoCheckIns', { date: checkIn.date }));
  const reflection = findRepeat(reflections, ({ date }) => date);
  if (reflection) refuse(t('backup.flaws.twoReflections', { date: reflection.date }));
}

function checkFocusSessions({ focusSessions }: AllRecords, tasks: TaskIndex): void {
  for (const { id, taskId, state, resumedAt } of focusSessions) {
    if (taskId !== null && !tasks.get(taskId)) refuse(t('backup.flaws.focusTaskAbsent', { id }));
    if ((state === 'running') !== (resumedAt !== null)) {
      refuse(t('backup.flaws.timerDisagrees', { id }));
    }
  }
  if (focusSessions.filter(({ state }) => state !== 'finished').length > 1) {
    refuse(t('backup.flaws.twoTimers'));
  }
}

/** Throws a BackupError for the first record that breaks a rule the rest of Soak relies on. */
export function checkConsistency(records: AllRecords): void {
  const tasks = indexTasks(records.tasks);
  checkIds(records);
  checkTasks(tasks);
  checkRoutines(records);
  checkDays(records);
  checkFocusSessions(records, tasks);
}

import { sampleData } from '../../dev/data/sample';
import { TABLE_NAMES } from '../../src/db/tables';
import { BACKUP_VERSION } from '../../src/types/backup';
import { aRoutine, aRoutineEntry, aTask, FRIDAY, MONDAY, SUNDAY } from './records';

export function aFocusSession(id, fields = {}) {
  return {
    id,
    taskId: null,
    plannedMin: 25,
    actualSec: 900,
    state: 'finished',
    outcome: 'tried',
    startedAt: Date.parse(`${SUNDAY}T10:00Z`),
    resumedAt: null,
    ...fields,
  };
}

/** The records that a change saves, by table, as `aPhone` takes them. */
export function recordsOf({ settings: _, ...change }) {
  return Object.fromEntries(Object.entries(change).map(([name, { save }]) => [name, save]));
}

/** The sample fortnight up to Monday, with the kinds of record and text that it lacks. */
export function everyKindOfRecord() {
  const sample = recordsOf(sampleData(MONDAY));
  const awkward = aTask(`Zoë's "café" list 👩‍👩‍👧 שלום`, {
    id: 'awkward',
    notes: "Line one\r\nLine two\t\\ {{title}} '); DROP TABLE tasks; --",
    date: FRIDAY,
    startTime: '12:00',
    reminderOn: true,
    sortIndex: -2.5,
  });
  const deleted = aRoutine('Cold showers', { showUpCount: 1, deletedAt: Date.parse(MONDAY) });
  return {
    ...sample,
    tasks: [...sample.tasks, awkward],
    routines: [...sample.routines, deleted],
    routineEntries: [...sample.routineEntries, aRoutineEntry(deleted.id, SUNDAY)],
    focusSessions: [aFocusSession('focus', { taskId: awkward.id })],
    appliedTicks: [{ id: 'tick', taskId: 'Post the parcel', appliedAt: Date.parse(SUNDAY) }],
  };
}

/** What a backup file holds. A table that is not given is empty. */
export function aBackup(records = {}) {
  const empty = Object.fromEntries(TABLE_NAMES.map((name) => [name, []]));
  return {
    app: 'soak',
    version: BACKUP_VERSION,
    exportedOn: SUNDAY,
    tables: { ...empty, ...records },
  };
}

export function asFile(json) {
  return Buffer.from(JSON.stringify(json));
}

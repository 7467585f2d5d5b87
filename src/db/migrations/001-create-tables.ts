export const createTables = `
  CREATE TABLE settings (
    id                    TEXT PRIMARY KEY CHECK (id = 'settings'),
    theme                 TEXT NOT NULL CHECK (theme IN ('system', 'light', 'dark')),
    reducedMotion         INTEGER NOT NULL,
    remindersSync         INTEGER NOT NULL,
    remindersListId       TEXT,
    dayStartHour          INTEGER NOT NULL CHECK (dayStartHour BETWEEN 0 AND 6),
    welcomed              INTEGER NOT NULL,
    checkInSkippedOn      TEXT,
    returnNoteDismissedOn TEXT
  ) STRICT;

  CREATE TABLE tasks (
    id                 TEXT PRIMARY KEY,
    title              TEXT NOT NULL CHECK (length(title) BETWEEN 1 AND 120),
    notes              TEXT NOT NULL CHECK (length(notes) <= 2000),
    date               TEXT CHECK (date IS date(date)),
    startTime          TEXT CHECK (startTime IS strftime('%H:%M', startTime)),
    durationMin        INTEGER NOT NULL CHECK (durationMin BETWEEN 5 AND 480),
    effort             TEXT NOT NULL CHECK (effort IN ('light', 'medium', 'heavy')),
    status             TEXT NOT NULL CHECK (status IN ('open', 'done', 'tried')),
    gentleFrom         TEXT,
    parentId           TEXT REFERENCES tasks (id) DEFERRABLE INITIALLY DEFERRED,
    isContainer        INTEGER NOT NULL,
    reminderOn         INTEGER NOT NULL,
    externalReminderId TEXT,
    sortIndex          REAL NOT NULL,
    returned           INTEGER NOT NULL,
    returnedOn         TEXT,
    returnCount        INTEGER NOT NULL CHECK (returnCount >= 0),
    lastDate           TEXT,
    lastStartTime      TEXT,
    lastReminderOn     INTEGER NOT NULL,
    finishedOn         TEXT,
    offerAnswered      INTEGER NOT NULL,
    createdAt          INTEGER NOT NULL,
    updatedAt          INTEGER NOT NULL,
    completedAt        INTEGER,
    CONSTRAINT time_needs_date CHECK (startTime IS NULL OR date IS NOT NULL),
    CONSTRAINT reminder_needs_time CHECK (NOT reminderOn OR startTime IS NOT NULL),
    CONSTRAINT returned_has_no_date CHECK (NOT returned OR date IS NULL),
    CONSTRAINT finished_has_a_day CHECK ((status = 'open') = (finishedOn IS NULL)),
    CONSTRAINT steps_are_one_level CHECK (NOT isContainer OR parentId IS NULL)
  ) STRICT;
  CREATE INDEX tasks_open ON tasks (isContainer) WHERE status = 'open';
  CREATE INDEX tasks_finished ON tasks (finishedOn) WHERE finishedOn IS NOT NULL;
  CREATE INDEX tasks_dated ON tasks (date) WHERE date IS NOT NULL;
  CREATE INDEX tasks_steps ON tasks (parentId) WHERE parentId IS NOT NULL;
  CREATE INDEX tasks_linked ON tasks (externalReminderId) WHERE externalReminderId IS NOT NULL;

  CREATE TABLE checkIns (
    id        TEXT PRIMARY KEY,
    date      TEXT NOT NULL UNIQUE,
    mood      INTEGER NOT NULL CHECK (mood BETWEEN 1 AND 5),
    energy    INTEGER NOT NULL CHECK (energy BETWEEN 1 AND 5),
    note      TEXT NOT NULL CHECK (length(note) <= 280),
    createdAt INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE routines (
    id           TEXT PRIMARY KEY,
    title        TEXT NOT NULL CHECK (length(title) BETWEEN 1 AND 120),
    scheduleType TEXT NOT NULL CHECK (scheduleType IN ('daily', 'weekdays', 'timesPerWeek')),
    weekdays     TEXT NOT NULL CHECK (json_type(weekdays) = 'array'),
    timesPerWeek INTEGER CHECK (timesPerWeek BETWEEN 1 AND 7),
    timeOfDay    TEXT,
    active       INTEGER NOT NULL,
    showUpCount  INTEGER NOT NULL CHECK (showUpCount >= 0),
    createdAt    INTEGER NOT NULL,
    deletedAt    INTEGER,
    CONSTRAINT weekdays_are_chosen CHECK (scheduleType != 'weekdays' OR weekdays != '[]'),
    CONSTRAINT times_are_chosen CHECK (scheduleType != 'timesPerWeek' OR timesPerWeek IS NOT NULL)
  ) STRICT;

  CREATE TABLE routineEntries (
    id        TEXT PRIMARY KEY,
    routineId TEXT NOT NULL REFERENCES routines (id) DEFERRABLE INITIALLY DEFERRED,
    date      TEXT NOT NULL,
    status    TEXT NOT NULL CHECK (status IN ('done', 'tried')),
    createdAt INTEGER NOT NULL,
    UNIQUE (routineId, date)
  ) STRICT;
  CREATE INDEX routineEntries_dated ON routineEntries (date);

  CREATE TABLE focusSessions (
    id         TEXT PRIMARY KEY,
    taskId     TEXT REFERENCES tasks (id) ON DELETE SET NULL DEFERRABLE INITIALLY DEFERRED,
    plannedMin INTEGER NOT NULL CHECK (plannedMin >= 5),
    actualSec  INTEGER NOT NULL CHECK (actualSec >= 0),
    state      TEXT NOT NULL CHECK (state IN ('idle', 'running', 'paused', 'finished')),
    outcome    TEXT NOT NULL CHECK (outcome IN ('done', 'tried', 'none')),
    startedAt  INTEGER NOT NULL,
    resumedAt  INTEGER
  ) STRICT;
  CREATE INDEX focusSessions_task ON focusSessions (taskId) WHERE taskId IS NOT NULL;
  CREATE INDEX focusSessions_unfinished ON focusSessions (startedAt) WHERE state != 'finished';

  CREATE TABLE reflections (
    id         TEXT PRIMARY KEY,
    date       TEXT NOT NULL UNIQUE,
    gladNote   TEXT NOT NULL CHECK (length(gladNote) <= 280),
    fruitCount INTEGER NOT NULL CHECK (fruitCount >= 0),
    createdAt  INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE appliedTicks (
    id        TEXT PRIMARY KEY,
    taskId    TEXT NOT NULL,
    appliedAt INTEGER NOT NULL
  ) STRICT;
  CREATE INDEX appliedTicks_task ON appliedTicks (taskId);

  -- Device reminders that no task links to any more wait here to be removed from the phone.
  CREATE TABLE orphanedReminders (
    id TEXT PRIMARY KEY
  ) STRICT;
  CREATE TRIGGER tasks_orphan_reminder AFTER DELETE ON tasks
  WHEN old.externalReminderId IS NOT NULL
  BEGIN
    INSERT INTO orphanedReminders (id) VALUES (old.externalReminderId) ON CONFLICT DO NOTHING;
  END;
  CREATE TRIGGER tasks_unlink_reminder AFTER UPDATE OF externalReminderId ON tasks
  WHEN old.externalReminderId IS NOT NULL AND new.externalReminderId IS NOT old.externalReminderId
  BEGIN
    INSERT INTO orphanedReminders (id) VALUES (old.externalReminderId) ON CONFLICT DO NOTHING;
  END;
`;

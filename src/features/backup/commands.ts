import type { UnknownAction } from '@reduxjs/toolkit';
import {
  deleteAllRecords,
  readAllRecords,
  replaceAllRecords,
  scrubDeletedText,
} from '../../db/allRecords';
import type { Sql } from '../../db/sql';
import { t } from '../../i18n';
import { loaded } from '../../store/events';
import { readForStore, readMoment } from '../../store/load';
import type { Outcome, Thunk } from '../../store/store';
import type { AllRecords, Backup } from '../../types/backup';
import { DEFAULT_SETTINGS } from '../../types/settings';
import { askForAlerts } from '../alerts/commands';
import { wantedAlerts } from '../alerts/wantedAlerts';
import { catchUp } from '../rollover/catchUp';
import { BackupError } from './BackupError';
import { decodeBackup, encodeBackup } from './backupFile';

const LIMIT_MB = 50;
const LIMIT_BYTES = LIMIT_MB * 1_000_000;

/** It has no outcome to tell, because the share sheet does not say whether the file was kept. */
export function exportBackup(): Thunk {
  return async (_, getState, { db, clock, files }) => {
    const { today, date, time } = readMoment(clock, getState().settings);
    const bytes = encodeBackup({ exportedOn: today, tables: await db.queue(readAllRecords) });
    await files.share(`soak-${date}-${time.replace(':', '')}.json`, bytes);
    // The data is the user's to take at any size, but they must not erase it trusting this file.
    if (bytes.length > LIMIT_BYTES) {
      throw new BackupError(t('backup.export.tooLarge', { limit: LIMIT_MB }));
    }
  };
}

/** Asks for a file and checks it, changing nothing. Null if the user backs out. */
export function pickBackup(): Thunk<Backup | null> {
  return async (_dispatch, _getState, { files }) => {
    const file = await files.pick();
    if (!file) return null;
    if (file.size > LIMIT_BYTES) {
      throw new BackupError(t('backup.refused.tooLarge', { limit: LIMIT_MB }));
    }
    return decodeBackup(await file.bytes());
  };
}

/** Writes and reads back in one transaction, so the store cannot be left showing the old records. */
function rewrite(write: (sql: Sql) => Promise<void>): Thunk {
  return async (dispatch, _, { db, clock }) => {
    await db.queue(async (sql) => {
      let reloaded: UnknownAction | undefined;
      await sql.withTransactionAsync(async () => {
        await write(sql);
        reloaded = loaded(await readForStore(sql, clock));
      });
      if (reloaded) dispatch(reloaded);
    });
    await dispatch(catchUp());
  };
}

/** Reminder and list ids belong to the phone that made the backup. */
function forThisPhone(records: AllRecords): AllRecords {
  const [settings = DEFAULT_SETTINGS] = records.settings;
  return {
    ...records,
    settings: [{ ...settings, welcomed: true, remindersSync: false, remindersListId: null }],
    tasks: records.tasks.map((task) => ({ ...task, externalReminderId: null })),
  };
}

export function restoreBackup({ tables }: Backup): Thunk<Outcome> {
  return async (dispatch, getState) => {
    await dispatch(rewrite((sql) => replaceAllRecords(sql, forThisPhone(tables))));
    // A new phone has not been asked about notifications yet.
    if (wantedAlerts(getState()).length > 0) void dispatch(askForAlerts());
    return { message: t('backup.restore.done') };
  };
}

export function eraseEverything(): Thunk<Outcome> {
  return async (dispatch, _, { db, files }) => {
    await dispatch(rewrite(deleteAllRecords));
    const tidying = await Promise.allSettled([files.clearCopies(), db.queue(scrubDeletedText)]);
    const tidied = tidying.every(({ status }) => status === 'fulfilled');
    return { message: t(tidied ? 'backup.erase.done' : 'backup.erase.tracesLeft') };
  };
}

import type { ZodIssue } from 'zod';
import { t } from '../../i18n';
import { BACKUP_VERSION, backupMarkSchema, backupSchema, type Backup } from '../../types/backup';
import { BackupError } from './BackupError';
import { checkConsistency } from './consistency';

/** JSON with a record on each line, which an editor can open and which indents would bloat. */
export function encodeBackup({ exportedOn, tables }: Backup): Uint8Array<ArrayBuffer> {
  const lists = Object.entries(tables).map(([name, records]) => {
    const lines = records.map((record) => `\n${JSON.stringify(record)}`);
    return `\n"${name}":[${lines.join()}\n]`;
  });
  const head = `"app":"soak","version":${BACKUP_VERSION},"exportedOn":"${exportedOn}"`;
  return new TextEncoder().encode(`{${head},"tables":{${lists.join()}\n}}\n`);
}

function readText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new BackupError(t('backup.refused.notText'));
  }
}

function readJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    const [first] = text.trimStart();
    if (!first) throw new BackupError(t('backup.refused.empty'));
    throw new BackupError(t(first === '{' ? 'backup.refused.cutShort' : 'backup.refused.notSoak'));
  }
}

function describeIssue(issue: ZodIssue): string {
  const [key = '', table = key, index, field] = issue.path;
  const absent = issue.code === 'invalid_type' && issue.received === 'undefined';
  const fault = absent ? 'absent' : 'unusable';
  if (typeof index !== 'number' || !field) {
    return t(`backup.refused.${fault}Part`, { part: table });
  }
  return t(`backup.refused.${fault}Field`, { table, position: index + 1, field });
}

/** Throws a BackupError unless all of the file can be restored. */
export function decodeBackup(bytes: Uint8Array): Backup {
  const json = readJson(readText(bytes));

  const mark = backupMarkSchema.safeParse(json);
  if (!mark.success) throw new BackupError(t('backup.refused.notSoak'));
  if (mark.data.version > BACKUP_VERSION) throw new BackupError(t('backup.refused.newer'));

  const backup = backupSchema.safeParse(json);
  if (!backup.success) throw new BackupError(describeIssue(backup.error.issues[0] as ZodIssue));
  checkConsistency(backup.data.tables);
  return backup.data;
}

import { t } from '../../i18n';
import { BACKUP_VERSION, backupMarkSchema, backupSchema, type Backup } from '../../types/backup';
import { cutToFit } from '../../utils/text';
import { BackupError } from './BackupError';
import { checkConsistency } from './consistency';

const LONGEST_QUOTE = 40;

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
    if (text.trim() === '') throw new BackupError(t('backup.refused.empty'));
    const mayBeOurs = text.startsWith('{') || text.includes('"soak"');
    throw new BackupError(t(mayBeOurs ? 'backup.refused.cutShort' : 'backup.refused.notSoak'));
  }
}

function quote(value: unknown): string {
  const whole = JSON.stringify(value);
  const start = cutToFit(whole, LONGEST_QUOTE);
  return start === whole ? whole : `${start}…`;
}

/** A path is such as `exportedOn`, `tables.tasks` or `tables.tasks.3.title`. */
function describeFault(json: unknown, path: (string | number)[] = []): string {
  const value = path.reduce((parent, key) => (parent as Record<string, unknown>)[key], json);
  const [key = '', table = key, index, field] = path;
  const place =
    field === undefined
      ? t('backup.refused.part', { part: table })
      : t('backup.refused.field', { field, table, position: Number(index) + 1 });
  return value === undefined
    ? t('backup.refused.absent', { place })
    : t('backup.refused.unusable', { place, value: quote(value) });
}

/** Throws a BackupError unless all of the file can be restored. */
export function decodeBackup(bytes: Uint8Array): Backup {
  const json = readJson(readText(bytes));

  const mark = backupMarkSchema.safeParse(json);
  if (!mark.success) throw new BackupError(t('backup.refused.notSoak'));
  if (Number(mark.data.version) > BACKUP_VERSION) throw new BackupError(t('backup.refused.newer'));

  const backup = backupSchema.safeParse(json);
  if (!backup.success) throw new BackupError(describeFault(json, backup.error.issues[0]?.path));
  const { exportedOn, tables } = backup.data;
  checkConsistency(tables);
  return { exportedOn, tables };
}

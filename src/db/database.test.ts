import { settle } from '../../test/support/settle';
import { openSqlite } from '../../test/support/sqlite';
import { createDatabase } from './database';
import { NewerDatabaseError } from './migrate';

const nothing = async () => undefined;

it('opens one connection for all its work', async () => {
  const open = jest.fn(() => openSqlite());
  const db = createDatabase(open);

  await Promise.all([db.queue(nothing), db.queue(nothing)]);

  expect(open).toHaveBeenCalledTimes(1);
});

it('starts no work until the work before it has ended', async () => {
  const db = createDatabase(() => openSqlite());
  const ended = [];

  await Promise.all([
    db.queue(() => settle().then(() => ended.push('slow'))),
    db.queue(async () => ended.push('quick')),
  ]);

  expect(ended).toEqual(['slow', 'quick']);
});

it('carries on after work that rejects', async () => {
  const db = createDatabase(() => openSqlite());
  await expect(db.queue((sql) => sql.execAsync('nonsense'))).rejects.toThrow('syntax');

  expect(await db.queue(async () => 'next')).toBe('next');
});

it('tries again to open a database that would not open', async () => {
  const open = jest.fn(() => openSqlite()).mockRejectedValueOnce(new Error('locked'));
  const db = createDatabase(open);
  await expect(db.queue(nothing)).rejects.toThrow('locked');

  expect(await db.queue(async () => 'open')).toBe('open');
});

it('leaves a newer database untouched, to the byte', async () => {
  const sqlite = await openSqlite();
  await sqlite.execAsync('CREATE TABLE dreams (id TEXT); PRAGMA user_version = 999');
  const before = Buffer.from(sqlite.file());

  await expect(createDatabase(async () => sqlite).queue(nothing)).rejects.toThrow(
    NewerDatabaseError,
  );

  expect(before.equals(sqlite.file())).toBe(true);
});

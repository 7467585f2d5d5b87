import { aBackup, everyKindOfRecord } from '../../test/support/backup';
import { aPhone } from '../../test/support/phone';
import { aFamily, aTask } from '../../test/support/records';
import {
  deleteAllRecords,
  readAllRecords,
  replaceAllRecords,
  scrubDeletedText,
} from './allRecords';

const manyTasks = (length) => Array.from({ length }, (_, index) => aTask(`Task ${length - index}`));

it.each([0, 2000, 2001])('writes and reads %i records in their order', async (count) => {
  const { sqlite } = await aPhone();
  const { tables } = aBackup({ tasks: manyTasks(count) });

  await sqlite.withTransactionAsync(() => replaceAllRecords(sqlite, tables));

  expect(await readAllRecords(sqlite)).toEqual(tables);
});

it('reads on past a long run of deleted records', async () => {
  const tasks = manyTasks(2001);
  const { sqlite } = await aPhone({ tasks });
  await sqlite.execAsync('DELETE FROM tasks WHERE rowid <= 2000');

  expect(await readAllRecords(sqlite)).toMatchObject({ tasks: [tasks.at(-1)] });
});

it('takes a step whose parent comes in a later batch', async () => {
  const phone = await aPhone();
  const [parent, step] = aFamily('Paint', ['Sand']);
  const { tables } = aBackup({ tasks: [step, ...manyTasks(2000), parent] });

  await phone.sqlite.withTransactionAsync(() => replaceAllRecords(phone.sqlite, tables));

  expect(await phone.stored('tasks')).toHaveLength(2002);
});

it('scrubs every title and note from the bytes of the file', async () => {
  const records = everyKindOfRecord();
  const texts = Object.values(records)
    .flat()
    .flatMap(({ title, notes, gentleFrom, note, gladNote }) => [
      title,
      notes,
      gentleFrom,
      note,
      gladNote,
    ])
    .filter(Boolean);
  const { sqlite } = await aPhone(records);
  const textsInFile = () => texts.filter((text) => Buffer.from(sqlite.file()).includes(text));
  expect(textsInFile()).toEqual(texts);

  await sqlite.withTransactionAsync(() => deleteAllRecords(sqlite));
  await scrubDeletedText(sqlite);

  expect(textsInFile()).toEqual([]);
});

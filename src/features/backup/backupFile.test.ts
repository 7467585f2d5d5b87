import { aBackup, asFile, everyKindOfRecord } from '../../../test/support/backup';
import { aCheckIn, aTask, MONDAY } from '../../../test/support/records';
import { BACKUP_VERSION } from '../../types/backup';
import { decodeBackup, encodeBackup } from './backupFile';

const backup = { exportedOn: MONDAY, tables: aBackup(everyKindOfRecord()).tables };
const text = Buffer.from(encodeBackup(backup)).toString();

function reverseKeys(_, value) {
  const isRecord = value !== null && typeof value === 'object' && !Array.isArray(value);
  return isRecord ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

const escape = (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`;

it('writes plain JSON that names the app and its version', () => {
  expect(JSON.parse(text)).toEqual({ app: 'soak', version: BACKUP_VERSION, ...backup });
});

it.each([
  ['as it was written', text],
  ['with a byte-order mark', `\uFEFF${text}`],
  ['with Windows line ends', text.replaceAll('\n', '\r\n')],
  ['with its keys in another order', JSON.stringify(JSON.parse(text), reverseKeys)],
  ['with indents', JSON.stringify(JSON.parse(text), null, '\t')],
  ['with everything but ASCII escaped', text.replace(/[\u0080-\uffff]/g, escape)],
  ['with a key that Soak does not know', text.replace('{', '{"comment":"old phone",')],
])('reads a backup %s', (_, saved) => {
  expect(decodeBackup(Buffer.from(saved))).toEqual(backup);
});

it('says that a file is cut short, wherever the cut falls', () => {
  const file = asFile(aBackup({ tasks: [aTask('Café 🍋')] }));

  for (let length = 1; length < file.length; length++) {
    expect(() => decodeBackup(file.subarray(0, length))).toThrow('cut short');
  }
});

it.each([
  ['an empty file', Buffer.from(' \n'), 'is empty'],
  ['a shopping list', Buffer.from('eggs, milk'), "isn't a Soak backup"],
  ['JSON that is not an object', asFile(null), "isn't a Soak backup"],
  ["another app's export", asFile({ app: 'other', version: 1 }), "isn't a Soak backup"],
  ['a photo', Buffer.from([0xff, 0xd8, 0xff, 0xe0]), 'another kind of file'],
  ['a backup saved as UTF-16', Buffer.from(`\uFEFF${text}`, 'utf16le'), 'another encoding'],
  ['a backup saved as Latin-1', Buffer.from(text, 'latin1'), 'another encoding'],
  ['a newer backup', asFile({ app: 'soak', version: BACKUP_VERSION + 1 }), 'newer Soak'],
  ['a backup that lacks a table', asFile(aBackup({ routines: undefined })), 'has no “routines”'],
  ['a table that is not a list', asFile(aBackup({ tasks: {} })), 'has {} for “tasks”'],
  ['a version that is not a number', asFile({ ...aBackup(), version: '1' }), '"1" for “version”'],
  ['a backup with a note above it', Buffer.from(`My old phone\n${text}`), 'damaged'],
  ['a backup with no day', asFile({ ...aBackup(), exportedOn: undefined }), 'no “exportedOn”'],
])('refuses %s and names the cause', (_, file, cause) => {
  expect(() => decodeBackup(file)).toThrow(cause);
});

it.each([
  ['title', ''],
  ['date', '2027-02-30'],
  ['date', '11/01/2027'],
  ['startTime', '24:00'],
  ['durationMin', '30'],
  ['status', 'abandoned'],
])('names the record whose %s is %j', (field, value) => {
  const tasks = [aTask('Gym'), aTask('Dentist', { [field]: value })];

  expect(() => decodeBackup(asFile(aBackup({ tasks })))).toThrow(
    `${JSON.stringify(value)} for “${field}” in record 2 of “tasks”`,
  );
});

it('quotes only the start of a title that is too long', () => {
  const tasks = [aTask('a'.repeat(121))];

  expect(() => decodeBackup(asFile(aBackup({ tasks })))).toThrow(/has "a{39}… for “title”/);
});

it('names the field that a record lacks', () => {
  const checkIns = [aCheckIn(MONDAY, { mood: undefined })];

  expect(() => decodeBackup(asFile(aBackup({ checkIns })))).toThrow(
    'no “mood” in record 1 of “checkIns”',
  );
});

it('refuses sound records that do not fit together', () => {
  const tasks = [aTask('Buy paint', { parentId: 'gone' })];

  expect(() => decodeBackup(asFile(aBackup({ tasks })))).toThrow("doesn't add up");
});

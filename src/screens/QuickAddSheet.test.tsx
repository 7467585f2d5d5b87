import { fireEvent, screen } from '@testing-library/react-native';
import { openApp, pickTime, pressEnter, returnAt, tap, type } from '../../test/support/app';
import { MONDAY, TUESDAY } from '../../test/support/records';

async function quickAdding(title, options = {}) {
  const phone = await openApp(options);
  await tap('Add a task');
  await type('Title', title);
  return phone;
}

it('adds a trimmed title to the basket on Enter, and is ready for the next', async () => {
  const phone = await quickAdding('  Post the parcel ');

  await pressEnter('Title');

  expect(await phone.stored('tasks')).toMatchObject([
    { title: 'Post the parcel', date: null, durationMin: 30 },
  ]);
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
});

it('adds one task for a double tap', async () => {
  const phone = await quickAdding('Post the parcel');

  fireEvent.press(screen.getByRole('button', { name: 'Add to basket' }));
  await tap('Add to basket');

  expect(await phone.stored('tasks')).toHaveLength(1);
});

it.each([
  ['a blank title', '   ', 'Give it a few words first.'],
  ['a long title', 'a'.repeat(123), "There's room for 120 characters. Take out 3 and it fits."],
])('says what to do about %s, and keeps it', async (_, title, message) => {
  await quickAdding(title);

  await pressEnter('Title');

  expect(screen.getByRole('alert', { name: message })).toBeOnTheScreen();
  expect(screen.getByLabelText('Title').props.value).toBe(title);
});

it('keeps the words when the write fails, and saves them on a retry', async () => {
  const phone = await quickAdding('Post the parcel');
  phone.sqlite.breakWrites();
  await pressEnter('Title');
  expect(screen.getByText("That didn't save. Your words are still here.")).toBeOnTheScreen();

  phone.sqlite.mendWrites();
  await tap('Try again');

  expect(await phone.stored('tasks')).toMatchObject([{ title: 'Post the parcel' }]);
});

it('asks before leaving with unsaved words', async () => {
  await quickAdding('Post the parcel');

  await tap('Close');
  await tap('Keep editing');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Post the parcel');
});

it('dates 01:00, chosen at 23:00 with no day, tomorrow', async () => {
  const phone = await quickAdding('Bins out', { now: `${MONDAY}T23:00` });

  await tap('Day and time', 'radio');
  await pickTime('01:00');
  await pressEnter('Title');

  expect(await phone.stored('tasks')).toMatchObject([{ date: TUESDAY, startTime: '01:00' }]);
});

it('does not offer past days', async () => {
  await quickAdding('Bins out');

  await tap('Day and time', 'radio');
  await tap('Pick a day', 'radio');

  expect(screen.getByRole('button', { name: /Sunday,? 10 January/ })).toBeDisabled();
  expect(screen.getByRole('button', { name: /Monday,? 11 January/ })).toBeEnabled();
});

it('adds to the new day when Today was chosen the night before', async () => {
  const phone = await quickAdding('Bins out');
  await tap('Today', 'radio');

  await returnAt(phone, `${TUESDAY}T08:00`);
  await pressEnter('Title');

  expect(await phone.stored('tasks')).toMatchObject([{ date: TUESDAY, returned: false }]);
});

it('carries what was typed into the full editor', async () => {
  const phone = await quickAdding('Post the parcel');

  await tap('More');
  await type('Notes', 'Tape is in the drawer');
  await tap('Save');

  expect(await phone.stored('tasks')).toMatchObject([
    { title: 'Post the parcel', notes: 'Tape is in the drawer' },
  ]);
});

it('stays on Today when 03:00 is corrected to 15:00', async () => {
  const phone = await quickAdding('Call mum');
  await tap('Today', 'radio');
  await tap('Day and time', 'radio');
  await pickTime('03:00');

  await pickTime('15:00', '03:00');
  await pressEnter('Title');

  expect(await phone.stored('tasks')).toMatchObject([{ date: MONDAY, startTime: '15:00' }]);
});

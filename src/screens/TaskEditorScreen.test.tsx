import { screen } from '@testing-library/react-native';
import { chooseAction, openApp, pickTime, returnAt, tap, type } from '../../test/support/app';
import { aFamily, aFinishedTask, aTask, MONDAY, TUESDAY } from '../../test/support/records';

const call = aTask('Call', { date: MONDAY });

async function editing(title, tasks) {
  const phone = await openApp({ tasks });
  await chooseAction(title, 'Edit');
  return phone;
}

it("keeps typed text across 04:00, and does not put yesterday's date back", async () => {
  const phone = await editing('Call', [call]);
  await type('Title', 'Call mum');

  await returnAt(phone, `${TUESDAY}T04:00`);
  await tap('Save');

  expect(await phone.stored('tasks')).toMatchObject([
    { title: 'Call mum', date: null, returned: true, returnCount: 1 },
  ]);
});

it('shows that its task has gone back to the basket overnight', async () => {
  const phone = await editing('Call', [call]);

  await returnAt(phone, `${TUESDAY}T08:00`);

  expect(screen.getByRole('radio', { name: 'Basket' })).toBeChecked();
});

it('offers a reminder only once there is a time', async () => {
  const phone = await editing('Call', [call]);
  expect(screen.getByRole('switch', { name: 'Remind me' })).toBeDisabled();

  await pickTime('15:00');
  await tap('Remind me', 'switch');
  await tap('Save');

  expect(await phone.stored('tasks')).toMatchObject([{ startTime: '15:00', reminderOn: true }]);
});

it('saves a length in five-minute steps, and an effort', async () => {
  const phone = await editing('Call', [call]);

  await tap('15 min', 'radio');
  await tap('Five minutes longer');
  await tap('Light', 'radio');
  await tap('Save');

  expect(await phone.stored('tasks')).toMatchObject([{ durationMin: 20, effort: 'light' }]);
});

it('makes the task a step of one that is found by its words', async () => {
  const phone = await editing('Call', [call, aTask('Plan the party')]);

  await type('Find a bigger task', 'party');
  await tap('Plan the party');
  await tap('Save');

  expect(await phone.stored('tasks')).toMatchObject([
    { parentId: 'Plan the party' },
    { isContainer: true },
  ]);
});

it('says that steps and fruit go too before it deletes a parent', async () => {
  const phone = await editing('Studio', [
    ...aFamily('Studio', ['Floor'], { date: MONDAY }),
    aFinishedTask('Bins', MONDAY, { parentId: 'Studio' }),
  ]);

  await tap('Delete task');
  expect(
    screen.getByText('Its 2 steps go too. The fruit it earned leaves the bath and History.'),
  ).toBeOnTheScreen();
  await tap('Delete');

  expect(await phone.stored('tasks')).toEqual([]);
});

it('closes on a delete, which can be undone', async () => {
  await editing('Call', [call]);

  await tap('Delete task');
  await tap('Undo');

  expect(screen.getByRole('checkbox', { name: 'Call' })).toBeOnTheScreen();
});

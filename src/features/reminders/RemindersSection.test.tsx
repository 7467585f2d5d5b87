import { screen } from '@testing-library/react-native';
import { openAppOn, tap } from '../../../test/support/app';
import { aPhone } from '../../../test/support/phone';
import { aTask, MONDAY } from '../../../test/support/records';

const SYNC = 'Sync with Reminders';
const tasks = [aTask('Dentist', { date: MONDAY, startTime: '12:00', reminderOn: true })];
const settings = { remindersSync: true };

async function openSettingsOn(phone) {
  await openAppOn(phone);
  await tap('More', 'tab');
  await tap('Settings');
  return phone;
}

it('copies existing reminders when sync is turned on', async () => {
  const { reminders } = await openSettingsOn(await aPhone({ tasks }));

  await tap(SYNC, 'switch');

  expect(reminders.all()).toMatchObject([{ title: 'Dentist' }]);
});

it('moves them to the list that is picked', async () => {
  const { reminders } = await openSettingsOn(await aPhone({ tasks, settings }));

  await tap('List');
  await tap('Work', 'radio');

  expect(screen.getByRole('button', { name: 'List' })).toHaveTextContent(/Work/);
  expect(reminders.all()).toMatchObject([{ listId: 'work' }]);
});

it('stays off, and says why, when permission is refused', async () => {
  await openSettingsOn(await aPhone({ deny: ['reminders'] }));

  await tap(SYNC, 'switch');

  expect(screen.getByRole('switch', { name: SYNC })).not.toBeChecked();
  expect(screen.getByRole('alert')).toHaveTextContent(/isn't allowed to use Reminders/);
});

it('says so when the lists cannot be read', async () => {
  const phone = await aPhone({ settings });
  jest.spyOn(phone.reminders, 'list').mockRejectedValue(new Error('busy'));
  await openSettingsOn(phone);

  await tap('List');

  expect(screen.getByText(/can't see any lists/)).toBeOnTheScreen();
});

it('is absent on a phone with no Reminders app, where a reminder still gives an alert', async () => {
  const { notifications } = await openSettingsOn({ ...(await aPhone({ tasks })), reminders: null });

  expect(screen.queryByText(SYNC)).toBeNull();
  expect(notifications.scheduled()).toMatchObject([{ title: 'Dentist' }]);
});

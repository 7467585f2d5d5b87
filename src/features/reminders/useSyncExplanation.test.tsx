import { screen } from '@testing-library/react-native';
import { openApp, returnAt, tap } from '../../../test/support/app';
import { aTask, MONDAY, TUESDAY } from '../../../test/support/records';

const dentist = aTask('Dentist', { date: MONDAY, startTime: '12:00', reminderOn: true });
const settings = { remindersSync: true, remindersListId: 'home' };
const REFUSED = /Sync is off, as Soak isn't allowed to use Reminders/;

it('explains a refusal once the editor has saved and closed', async () => {
  await openApp({ settings, deny: ['reminders'], tasks: [{ ...dentist, reminderOn: false }] });
  await tap('Dentist');
  await tap('Edit');

  await tap('Remind me', 'switch');
  await tap('Save');

  expect(screen.getByText(REFUSED)).toBeOnTheScreen();
});

it('explains a refusal that is found before the first screen', async () => {
  await openApp({ settings, deny: ['reminders'], tasks: [dentist] });

  expect(screen.getByText(REFUSED)).toBeOnTheScreen();
});

it('explains that the list was deleted overnight', async () => {
  const phone = await openApp({ settings, tasks: [dentist] });
  phone.reminders.deleteList('home');

  await returnAt(phone, `${TUESDAY}T09:00`);

  expect(screen.getByText(/its list is no longer in Reminders/)).toBeOnTheScreen();
});

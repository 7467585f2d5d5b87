import { screen } from '@testing-library/react-native';
import { openAppOn, setAppState, tap } from '../../../test/support/app';
import { aPhone } from '../../../test/support/phone';
import { aRoutine } from '../../../test/support/records';

async function openSettingsOn(phone) {
  await openAppOn(phone);
  await tap('More', 'tab');
  await tap('Settings');
}

const notificationsRow = () => screen.getByRole('button', { name: 'Notifications' });

it('asks for permission, and schedules what was waiting for it', async () => {
  const phone = await aPhone({ routines: [aRoutine('Stretch', { timeOfDay: '18:00' })] });
  phone.notifications.resetPermission();
  await openSettingsOn(phone);

  await tap('Notifications');

  expect(notificationsRow()).toHaveAccessibilityValue({ text: /On$/ });
  expect(phone.notifications.scheduled()).not.toEqual([]);
});

it("leads to the phone's settings after a refusal", async () => {
  const phone = await aPhone({ deny: ['notifications'] });
  const openSettings = jest.spyOn(phone.notifications, 'openSettings');
  await openSettingsOn(phone);

  await tap('Notifications');
  await tap('Open phone settings');

  expect(openSettings).toHaveBeenCalledTimes(1);
});

it("shows on return what was changed in the phone's settings", async () => {
  const phone = await aPhone();
  await openSettingsOn(phone);

  phone.notifications.setAccess('none');
  await setAppState('active');

  expect(notificationsRow()).toHaveAccessibilityValue({ text: /Off$/ });
});

it('offers exact alarms until they are allowed', async () => {
  const phone = await aPhone();
  phone.notifications.setAccess('approximate');
  phone.notifications.openExactAlarmSettings = async () => phone.notifications.setAccess('exact');
  await openSettingsOn(phone);

  await tap('Ring right on time');
  await setAppState('active');

  expect(screen.queryByText('Ring right on time')).toBeNull();
});

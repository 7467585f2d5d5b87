import { fireEvent, screen } from '@testing-library/react-native';
import { dentist } from '../../test/support/alerts';
import { pressBack } from '../../test/support/androidBack';
import { openApp, openAppOn, tap } from '../../test/support/app';
import { aBackup, asFile } from '../../test/support/backup';
import { aPhone } from '../../test/support/phone';
import { metrics } from '../theme';

const FRESH = { settings: { welcomed: false, checkInSkippedOn: null } };

const heading = (name) => screen.queryByRole('heading', { name });

async function openPermissionsOn(phone) {
  await openAppOn(phone);
  await tap('Skip');
  return phone;
}

describe('the cards', () => {
  it('shows three, one at a time, and then the permissions', async () => {
    await openApp(FRESH);
    expect(screen.getByRole('heading')).toHaveTextContent('Trying counts');

    for (const title of ['Plans can change', 'Nothing to break']) {
      await tap('Next');
      expect(screen.getByRole('heading')).toHaveTextContent(title);
    }
    await tap('Next');

    expect(heading('Only if you like')).toBeOnTheScreen();
  });

  it('turns with a swipe', async () => {
    await openApp(FRESH);

    fireEvent.scroll(screen.getByTestId('welcome-cards'), {
      nativeEvent: { contentOffset: { x: metrics.column } },
    });

    expect(screen.getByLabelText('Card 2 of 3')).toBeOnTheScreen();
  });

  it("turns back with Android's back", async () => {
    await openApp(FRESH);
    await tap('Next');

    await pressBack();

    expect(heading('Trying counts')).toBeOnTheScreen();
  });
});

describe('the permissions', () => {
  it('asks the phone for nothing when they are passed over', async () => {
    const phone = await aPhone(FRESH);
    phone.notifications.resetPermission();
    const askForReminders = jest.spyOn(phone.reminders, 'requestPermission');
    await openPermissionsOn(phone);

    await tap('Continue');

    expect(await phone.notifications.access()).toBe('none');
    expect(askForReminders).not.toHaveBeenCalled();
  });

  it('asks for notifications when told to', async () => {
    const phone = await aPhone(FRESH);
    phone.notifications.resetPermission();
    await openPermissionsOn(phone);

    await tap('Allow notifications');

    expect(await phone.notifications.access()).toBe('exact');
    expect(screen.getByText('Notifications are on.')).toBeOnTheScreen();
  });

  it('turns reminders sync on when it is allowed', async () => {
    const phone = await openPermissionsOn(await aPhone(FRESH));

    await tap('Sync with Reminders');

    expect(await phone.stored('settings')).toMatchObject([{ remindersSync: true }]);
  });

  it('leaves reminders sync off when it is refused', async () => {
    const phone = await openPermissionsOn(await aPhone({ ...FRESH, deny: ['reminders'] }));

    await tap('Sync with Reminders');

    expect(screen.getByText("Reminders sync is off. That's fine.")).toBeOnTheScreen();
    expect(await phone.stored('settings')).toMatchObject([{ remindersSync: false }]);
  });

  it('offers no sync on a phone with no reminders app', async () => {
    await openPermissionsOn({ ...(await aPhone(FRESH)), reminders: null });

    expect(heading('Soft nudges')).toBeOnTheScreen();
    expect(heading('Your Reminders app')).toBeNull();
  });

  it('takes a request that throws as a no', async () => {
    const phone = await openPermissionsOn(await aPhone({ ...FRESH, deny: ['notifications'] }));
    jest.spyOn(phone.notifications, 'requestPermission').mockRejectedValue(new Error('No module'));

    await tap('Allow notifications');

    expect(screen.getByText("Notifications are off. That's fine.")).toBeOnTheScreen();
  });

  it('carries on while the phone never answers', async () => {
    const phone = await openPermissionsOn(await aPhone(FRESH));
    jest.spyOn(phone.reminders, 'requestPermission').mockReturnValue(new Promise(() => {}));

    await tap('Sync with Reminders');
    await tap('Continue');

    expect(heading('How are you arriving today?')).toBeOnTheScreen();
  });
});

describe('finishing', () => {
  it('is remembered after a restart', async () => {
    const phone = await openPermissionsOn(await aPhone(FRESH));
    await tap('Continue');

    screen.unmount();
    await openAppOn(phone);

    expect(heading('How are you arriving today?')).toBeOnTheScreen();
  });

  it('can be tried again when the write fails', async () => {
    const phone = await openPermissionsOn(await aPhone(FRESH));
    phone.sqlite.breakWrites();
    await tap('Continue');
    phone.sqlite.mendWrites();

    await tap('Try again');

    expect(heading('How are you arriving today?')).toBeOnTheScreen();
  });
});

it('restores a backup on a new phone, and asks about the alerts in it', async () => {
  const phone = await aPhone(FRESH);
  phone.notifications.resetPermission();
  phone.files.handIn(asFile(aBackup({ tasks: [dentist] })));
  await openPermissionsOn(phone);

  await tap('I have a backup');
  await tap('Restore');

  expect(phone.notifications.scheduled()).toMatchObject([{ title: 'Dentist' }]);
});

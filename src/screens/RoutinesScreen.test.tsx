import { screen } from '@testing-library/react-native';
import { openAppOn, pickTime, tap, type } from '../../test/support/app';
import { aPhone } from '../../test/support/phone';
import { aRoutine } from '../../test/support/records';

const stretch = aRoutine('Stretch', { showUpCount: 42 });

async function openRoutinesOn(phone) {
  await openAppOn(phone);
  await tap('More', 'tab');
  await tap('Routines');
  return phone;
}

const openRoutines = async (...routines) => openRoutinesOn(await aPhone({ routines }));

async function startRoutine(title) {
  const phone = await openRoutines();
  await tap('New routine');
  await type('Title', title);
  return phone;
}

describe('the list', () => {
  it('invites a first routine', async () => {
    await openRoutines();

    expect(screen.getByRole('heading', { name: 'No routines yet' })).toBeOnTheScreen();
  });

  it('gives each routine its total', async () => {
    await openRoutines(stretch);

    expect(screen.getByRole('button', { name: 'Stretch' })).toHaveAccessibilityValue({
      text: 'Every day · 42 times shown up',
    });
  });

  it("names the days in the order of the phone's week", async () => {
    const swim = aRoutine('Swim', { scheduleType: 'weekdays', weekdays: [3, 7, 1] });
    const phone = await aPhone({ routines: [swim] });
    phone.clock.region = () => ({ locale: 'en-US', uses24HourClock: false, firstWeekday: 7 });

    await openRoutinesOn(phone);

    expect(screen.getByText('Sun, Mon, Wed')).toBeOnTheScreen();
  });
});

describe('a new routine', () => {
  it('can be daily, at a time', async () => {
    await startRoutine('Read');

    await pickTime('21:30');
    await tap('Save');

    expect(screen.getByText('Every day · 21:30')).toBeOnTheScreen();
  });

  it('can be on chosen days', async () => {
    await startRoutine('Read');

    await tap('Some days', 'radio');
    await tap('Saturday', 'checkbox');
    await tap('Tuesday', 'checkbox');
    await tap('Save');

    expect(screen.getByText('Tue, Sat')).toBeOnTheScreen();
  });

  it('can be some times a week', async () => {
    await startRoutine('Read');

    await tap('Times a week', 'radio');
    await tap('5 times a week', 'radio');
    await tap('Save');

    expect(screen.getByText('5 times a week')).toBeOnTheScreen();
  });

  it('needs a title', async () => {
    await startRoutine('   ');

    await tap('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Give it a few words first.');
  });

  it('needs a day when it is on chosen days', async () => {
    await startRoutine('Read');

    await tap('Some days', 'radio');
    await tap('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Choose at least one day.');
  });

  it('asks before closing drops it', async () => {
    await startRoutine('Read');

    await tap('Close');

    expect(screen.getByRole('heading', { name: 'Leave without saving?' })).toBeOnTheScreen();
  });

  it('is kept for another try when the write fails', async () => {
    const phone = await startRoutine('Read');
    phone.sqlite.breakWrites();
    await tap('Save');
    phone.sqlite.mendWrites();

    await tap('Try again');

    expect(await phone.stored('routines')).toMatchObject([{ title: 'Read' }]);
  });
});

describe('an existing routine', () => {
  it('moves under Resting when it is turned off', async () => {
    await openRoutines(stretch);

    await tap('Stretch');
    await tap('Active', 'switch');
    await tap('Save');

    expect(screen.getByRole('heading', { name: 'Resting' })).toBeOnTheScreen();
  });

  it('is deleted with no question about unsaved edits', async () => {
    await openRoutines(stretch);
    await tap('Stretch');
    await type('Title', 'Stretch more');

    await tap('Delete routine');

    expect(screen.getByRole('heading', { name: 'No routines yet' })).toBeOnTheScreen();
  });
});

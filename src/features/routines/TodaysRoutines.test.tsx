import { screen } from '@testing-library/react-native';
import { openApp, returnAt, tap } from '../../../test/support/app';
import { aRoutine, aRoutineEntry, MONDAY, TUESDAY } from '../../../test/support/records';

const routines = [aRoutine('Stretch', { timeOfDay: '08:00', showUpCount: 4 })];
const routineEntries = [aRoutineEntry('Stretch', MONDAY)];

const checkbox = () => screen.getByRole('checkbox', { name: 'Stretch' });

it('shows Done and the new total after a tick', async () => {
  await openApp({ routines });

  await tap('Stretch', 'checkbox');

  expect(screen.getByText('Done')).toBeOnTheScreen();
  expect(screen.getByText('08:00 · 5 times shown up')).toBeOnTheScreen();
});

it('gives a fruit for trying', async () => {
  await openApp({ routines });

  await tap('I tried Stretch');

  expect(screen.getByText('Tried')).toBeOnTheScreen();
  expect(screen.getByText('1 fruit')).toBeOnTheScreen();
});

it('takes the fruit back when the box is unticked', async () => {
  await openApp({ routines, routineEntries });

  await tap('Stretch', 'checkbox');

  expect(checkbox()).not.toBeChecked();
  expect(screen.getByText('0 fruit')).toBeOnTheScreen();
});

it('starts the next day unticked', async () => {
  const phone = await openApp({ routines, routineEntries });

  await returnAt(phone, `${TUESDAY}T09:00`);
  await tap('Skip');

  expect(checkbox()).not.toBeChecked();
});

it('has no section on a day with no routines', async () => {
  await openApp({ routines: [aRoutine('Swim', { scheduleType: 'weekdays', weekdays: [6] })] });

  expect(screen.queryByRole('heading', { name: 'Routines' })).toBeNull();
});

it('offers another try when a tick is not saved', async () => {
  const phone = await openApp({ routines });
  phone.sqlite.breakWrites();
  await tap('Stretch', 'checkbox');
  expect(checkbox()).not.toBeChecked();
  phone.sqlite.mendWrites();

  await tap('Try again');

  expect(checkbox()).toBeChecked();
});

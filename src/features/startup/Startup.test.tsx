import { render, screen } from '@testing-library/react-native';
import { openAppOn, tap } from '../../../test/support/app';
import { aPhone } from '../../../test/support/phone';
import { aTask, MONDAY } from '../../../test/support/records';
import { CrashBoundary } from './CrashBoundary';

const tasks = [aTask('Tidy desk', { date: MONDAY })];

it('offers to try again when the database will not open', async () => {
  const phone = await aPhone({ tasks });
  jest
    .spyOn(phone, 'openDatabase')
    .mockRejectedValueOnce(new Error('unable to open database file'));
  await openAppOn(phone);

  await tap('Try again');

  expect(screen.getByRole('checkbox', { name: 'Tidy desk' })).toBeOnTheScreen();
});

it('explains a database from a newer version, and leaves it whole', async () => {
  const phone = await aPhone({ tasks });
  await phone.sqlite.execAsync('PRAGMA user_version = 99');

  await openAppOn(phone);

  expect(screen.getByText('Your planner is from a newer Soak')).toBeOnTheScreen();
  expect(await phone.stored('tasks')).toEqual(tasks);
});

it('shows a calm screen in place of one that cannot be drawn', () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  function Broken() {
    throw new Error('Cannot be drawn');
  }

  render(
    <CrashBoundary>
      <Broken />
    </CrashBoundary>,
  );

  expect(screen.getByText('Something slipped')).toBeOnTheScreen();
});

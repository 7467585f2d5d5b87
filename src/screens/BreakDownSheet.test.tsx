import { screen } from '@testing-library/react-native';
import { chooseAction, openApp, tap } from '../../test/support/app';
import { aTask, MONDAY } from '../../test/support/records';

beforeEach(async () => {
  await openApp({ tasks: [aTask('Report', { date: MONDAY })] });
  await chooseAction('Report', 'Break down');
});

it('asks for at least one step', async () => {
  await tap('Save the steps');

  expect(screen.getByRole('alert', { name: 'Write one small step first.' })).toBeOnTheScreen();
});

it('takes at most ten steps at a time', async () => {
  for (let fields = 2; fields < 10; fields++) await tap('Another step');

  expect(screen.getByLabelText('Step 10')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Another step' })).toBeNull();
});

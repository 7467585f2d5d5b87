import { screen } from '@testing-library/react-native';
import { chooseAction, openApp, tap, type } from '../../test/support/app';
import { aFinishedTask, aTask, MONDAY } from '../../test/support/records';

it('starts 25 minutes without a task unless told otherwise', async () => {
  await openApp();

  await tap('Focus');
  await tap('Start');

  expect(screen.getByRole('heading', { name: 'A little quiet time' })).toBeOnTheScreen();
  expect(screen.getByRole('timer')).toHaveAccessibleName('25 minutes left');
});

it('runs for the chosen length', async () => {
  await openApp();
  await tap('Focus');

  await tap('45 min', 'radio');
  await tap('Start');

  expect(screen.getByRole('timer')).toHaveAccessibleName('45 minutes left');
});

it('has the task chosen when it is opened from that task', async () => {
  await openApp({ tasks: [aTask('Sketch', { date: MONDAY })] });

  await chooseAction('Sketch', 'Focus');

  expect(screen.getByRole('radio', { name: 'Sketch' })).toBeChecked();
});

it("offers today's open tasks before the basket's", async () => {
  await openApp({
    tasks: [
      aTask('Read a play'),
      aTask('Read the post', { date: MONDAY }),
      aFinishedTask('Read the news', MONDAY),
    ],
  });

  await tap('Focus');

  const [first, ...others] = screen.getAllByRole('radio', { name: /^Read/ });
  expect(first).toHaveAccessibleName('Read the post');
  expect(others).toHaveLength(1);
});

it('starts on a task that was found by searching', async () => {
  await openApp({
    tasks: ['One', 'Two', 'Three', 'Four', 'Café menu'].map((title) => aTask(title)),
  });
  await tap('Focus');

  await type('Find a task', 'cafe');
  await tap('Café menu', 'radio');
  await tap('Start');

  expect(screen.getByRole('heading', { name: 'Café menu' })).toBeOnTheScreen();
});

it('keeps the choices for another try when starting does not save', async () => {
  const phone = await openApp();
  await tap('Focus');
  await tap('15 min', 'radio');
  phone.sqlite.breakWrites();
  await tap('Start');
  phone.sqlite.mendWrites();

  await tap('Try again');

  expect(screen.getByRole('timer')).toHaveAccessibleName('15 minutes left');
});

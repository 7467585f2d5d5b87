import { screen } from '@testing-library/react-native';
import { openApp, tap } from './support/app';
import { aTask, MONDAY } from './support/records';

const HIDDEN_TOO = { includeHiddenElements: true };

it('4. gives a fruit for a tried task, and shows the Tried label and icon', async () => {
  await openApp({ tasks: [aTask('Tidy desk', { date: MONDAY })] });

  await tap('Tidy desk');
  await tap('Tried');

  expect(screen.getByText('1 fruit')).toBeOnTheScreen();
  expect(screen.getByText('Tried')).toBeOnTheScreen();
  expect(screen.getByTestId('mark-tried')).toBeOnTheScreen();
});

it('12. fades the yuzu in under reduced motion, and counts it', async () => {
  await openApp({
    settings: { reducedMotion: true },
    tasks: [aTask('Tidy desk', { date: MONDAY })],
  });

  await tap('Tidy desk', 'checkbox');

  expect(screen.getByTestId('yuzu-fading', HIDDEN_TOO)).toBeOnTheScreen();
  expect(screen.queryByTestId('yuzu-falling', HIDDEN_TOO)).toBeNull();
  expect(screen.getByText('1 fruit')).toBeOnTheScreen();
});

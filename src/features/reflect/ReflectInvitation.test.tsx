import { screen } from '@testing-library/react-native';
import { openApp, tap } from '../../../test/support/app';
import { aReflection, MONDAY, TUESDAY } from '../../../test/support/records';

it('is not on Today before 18:00', async () => {
  await openApp({ now: `${MONDAY}T17:59` });

  expect(screen.queryByText('Look back on today')).toBeNull();
});

it.each([`${MONDAY}T18:00`, `${TUESDAY}T03:59`])('leads to Reflect at %s', async (now) => {
  await openApp({ now });

  await tap('Look back on today');

  expect(screen.getByRole('heading', { name: 'This evening' })).toBeOnTheScreen();
});

it('offers to revisit a reflection that is already saved', async () => {
  await openApp({ now: `${MONDAY}T21:00`, reflections: [aReflection(MONDAY)] });

  expect(screen.getByRole('button', { name: "Revisit today's reflection" })).toBeOnTheScreen();
});

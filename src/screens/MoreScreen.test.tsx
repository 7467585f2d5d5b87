import { screen } from '@testing-library/react-native';
import { openApp, tap } from '../../test/support/app';
import { aCheckIn, MONDAY, SUNDAY } from '../../test/support/records';

it("shows today's check-in on its row", async () => {
  await openApp({ checkIns: [aCheckIn(MONDAY, { mood: 3, energy: 2 })] });

  await tap('More', 'tab');

  expect(screen.getByRole('button', { name: 'Check-in' })).toHaveTextContent(/Okay · Running low/);
});

it('asks how you are arriving until there is a check-in for today', async () => {
  await openApp({ checkIns: [aCheckIn(SUNDAY)] });

  await tap('More', 'tab');

  expect(screen.getByRole('button', { name: 'Check-in' })).toHaveTextContent(
    /How are you arriving/,
  );
});

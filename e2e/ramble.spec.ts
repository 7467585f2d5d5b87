import { expect, test } from '@playwright/test';
import { control, openSoak, tap } from './support';

const THURSDAY = { data: 'sample', now: '2027-01-07T09:00' };

test('a spoken ramble becomes tasks', async ({ page }) => {
  await openSoak(page, THURSDAY);
  await tap(page, 'Ramble');
  await tap(page, 'Start talking');
  await expect(control(page, 'Your ramble', 'textbox')).toHaveValue(/today\.$/);
  await tap(page, 'Make a plan');
  await tap(page, 'Keep Tidy desk', 'checkbox');
  await tap(page, 'Keep 3 tasks');

  await expect(
    page.getByText('Kept 3 tasks: 1 for tomorrow, 1 in your basket, 1 for today.'),
  ).toBeVisible();
});

test('with the microphone refused, a typed ramble reaches Today', async ({ page }) => {
  await openSoak(page, { ...THURSDAY, deny: 'speech' });
  await tap(page, 'Ramble');
  await tap(page, 'Start talking');
  await expect(control(page, 'Your ramble', 'textbox')).toBeFocused();
  await page.keyboard.type('oil the bike at four');
  await tap(page, 'Make a plan');
  await tap(page, 'Keep 1 task');

  await expect(page.getByText('16:00 · 30 min')).toBeVisible();
});

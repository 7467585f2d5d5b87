import { expect, test } from '@playwright/test';
import { control, openSoak, tap } from './support';

test('a focus run outlives the app, and its task earns a fruit', async ({ page }) => {
  await openSoak(page, { data: 'sample', now: '2027-01-07T09:00' });
  await tap(page, 'Focus');
  await tap(page, 'Tidy desk', 'radio');
  await tap(page, 'Start');
  await expect(control(page, '25 minutes left', 'timer')).toBeVisible();

  await openSoak(page, { data: 'sample', now: '2027-01-07T09:30' });
  await expect(control(page, 'How did it go?', 'heading')).toBeVisible();
  await tap(page, 'Tried');

  await expect(control(page, 'Tidy desk', 'checkbox')).toBeChecked();
});

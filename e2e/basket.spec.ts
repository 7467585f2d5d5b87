import { expect, test } from '@playwright/test';
import { centreOf, control, dropAt, hold, openSoak, tap } from './support';

test.beforeEach(async ({ page }) => {
  await openSoak(page, { data: 'sample', now: '2027-01-07T09:00' });
  await tap(page, 'Basket', 'tab');
});

test('a search finds a task without its accent', async ({ page }) => {
  await page.getByLabel('Search or add a task').pressSequentially('CAFE new');

  await expect(control(page, 'Try the new café')).toBeVisible();
  await expect(control(page, 'Repot the monstera')).toBeHidden();
});

test('several tasks move to Today together, and back with one Undo', async ({ page }) => {
  await tap(page, 'Select several');
  await tap(page, 'Write report', 'checkbox');
  await tap(page, 'Repot the monstera', 'checkbox');

  await tap(page, 'Today');
  await expect(page.getByText('Moved 2 tasks to Today.')).toBeVisible();
  await tap(page, 'Undo');

  await expect(control(page, 'Move Write report to Today')).toBeVisible();
  await expect(control(page, 'Move Repot the monstera to Today')).toBeVisible();
});

for (const day of ['Today', 'Tomorrow']) {
  test(`a held row can be dragged onto ${day}`, async ({ page }) => {
    await hold(page, control(page, 'Repot the monstera'));

    await dropAt(page, await centreOf(page.getByTestId(`drop on ${day.toLowerCase()}`)));

    await expect(page.getByText(`Moved “Repot the monstera” to ${day}.`)).toBeVisible();
  });
}

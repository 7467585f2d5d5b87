import { expect, test } from '@playwright/test';
import { centreOf, control, dropAt, openSoak, tap } from './support';

test('what a new user leaves unfinished waits under Came back next morning', async ({ page }) => {
  await openSoak(page, { now: '2027-01-11T09:00' });
  await tap(page, 'Skip');
  await tap(page, 'Continue');
  await tap(page, 'Skip');

  await tap(page, 'Add a task');
  for (const title of ['Post the parcel', 'Tidy desk', 'Repot the monstera']) {
    await page.keyboard.type(`${title}\n`);
    await expect(page.getByLabel('Title')).toBeEmpty();
  }
  await tap(page, 'Close');
  await tap(page, 'Basket', 'tab');
  await tap(page, 'Move Post the parcel to Today');
  await expect(control(page, 'Move Post the parcel to Today')).toBeHidden();
  await tap(page, 'Move Tidy desk to Today');
  await tap(page, 'Today', 'tab');

  const row = await centreOf(control(page, 'Tidy desk'));
  await page.mouse.move(row.x + 100, row.y);
  await page.mouse.down();
  await dropAt(page, { x: row.x - 140, y: row.y });
  await tap(page, 'Tried');
  await expect(page.getByText('1 fruit')).toBeVisible();

  await openSoak(page, { now: '2027-01-12T09:00' });
  await tap(page, 'Skip');
  await tap(page, 'Basket', 'tab');
  await tap(page, 'Someday');
  await expect(control(page, 'Came back')).toBeVisible();
  await expect(control(page, 'Post the parcel')).toBeVisible();
});

test("yesterday's plan comes back in one tap", async ({ page }) => {
  await openSoak(page, { data: 'sample', now: '2027-01-07T09:00' });

  await tap(page, 'Bring them back');

  await expect(control(page, 'Book the dentist')).toContainText('11:00');
});

test("yesterday's plan goes away in two", async ({ page }) => {
  await openSoak(page, { data: 'sample', now: '2027-01-07T09:00' });

  await tap(page, 'Sort through');
  await tap(page, 'Move the rest to Someday');

  await expect(page.getByText('Everything has a place')).toBeVisible();
});

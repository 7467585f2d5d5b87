import { expect, test } from '@playwright/test';
import { centreOf, control, dropAt, hold, openSoak, tap } from './support';

const HOUR_HEIGHT = 88;

const hours = (page) => page.getByTestId('zone-grid');
const drawer = (page) => page.getByTestId('zone-drawer');
const hourLabel = (page, time) => hours(page).getByText(time, { exact: true }).first();

/** The point under a date at a time that is on screen. */
async function pointAt(page, date, time) {
  const [hour, minutes] = time.split(':');
  const { x } = await centreOf(control(page, date));
  const { y } = await centreOf(hourLabel(page, `${hour}:00`));
  return { x, y: y + (minutes / 60) * HOUR_HEIGHT };
}

test.use({ viewport: { width: 360, height: 844 } });

test.beforeEach(async ({ page }) => {
  await openSoak(page, { data: 'sample', now: '2027-01-07T09:00' });
  await tap(page, 'Calendar', 'tab');
  await expect(hourLabel(page, '09:00')).toBeInViewport();
});

test('a basket task dragged to 10:07 lands at 10:00, and can be dragged back', async ({ page }) => {
  await hold(page, control(drawer(page), 'Write report'));
  await dropAt(page, await pointAt(page, 'Thursday 7 January', '10:07'));
  await expect(control(hours(page), 'Write report')).toContainText('10:00 – 11:00');
  await expect(control(drawer(page), 'Write report')).toBeHidden();

  await hold(page, control(hours(page), 'Write report'));
  await dropAt(page, await centreOf(drawer(page)));
  await expect(control(drawer(page), 'Write report')).toBeVisible();
});

test('a block grows from its lower edge', async ({ page }) => {
  const lunch = control(hours(page), 'Lunch outside');

  await hold(page, lunch.getByTestId('grip'));
  await dropAt(page, await pointAt(page, 'Thursday 7 January', '13:18'));

  await expect(lunch).toContainText('12:00 – 13:20');
});

test('a task from the drawer reaches a day of the week that the drawer covered', async ({
  page,
}) => {
  await tap(page, 'Week', 'radio');
  await tap(page, 'Show the basket');

  await hold(page, control(drawer(page), 'Book the dentist'));
  await dropAt(page, await pointAt(page, 'Sunday 10 January', '11:30'));

  await expect(page.getByText('Moved “Book the dentist” to Sun 10 Jan · 11:30.')).toBeVisible();
});

test('a block held at the bottom edge scrolls on to the night', async ({ page }) => {
  const { x, y, width, height } = await hours(page).boundingBox();

  await hold(page, control(hours(page), 'Lunch outside'));
  await page.mouse.move(x + width / 2, y + height - 2, { steps: 6 });

  await expect(hourLabel(page, '23:00')).toBeInViewport();
});

test('a swipe that starts on a block picks nothing up', async ({ page }) => {
  const lunch = control(hours(page), 'Lunch outside');
  const { x, y } = await centreOf(lunch);

  await page.mouse.move(x, y);
  await Promise.all([page.mouse.down(), page.mouse.move(x, y - HOUR_HEIGHT)]);
  await page.waitForTimeout(700);

  // A held task is drawn a second time, where it would land.
  await expect(hours(page).getByText('Lunch outside')).toHaveCount(1);
});

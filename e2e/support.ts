import { expect } from '@playwright/test';

/** Opens the preview with the options that the README lists. */
export async function openSoak(page, options) {
  await page.goto(`/?${new URLSearchParams(options)}`);
  await expect(page.getByRole('heading').first()).toBeVisible({ timeout: 60_000 });
}

export function control(page, name, role = 'button') {
  return page.getByRole(role, { name, exact: true });
}

/** Waits first, as a person would: a tap that follows too soon on the same spot is ignored. */
export async function tap(page, name, role = 'button') {
  await page.waitForTimeout(300);
  await control(page, name, role).click();
}

export async function centreOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Presses for long enough to pick something up. */
export async function hold(page, locator) {
  await locator.hover();
  await page.mouse.down();
  await page.waitForTimeout(700);
}

export async function dropAt(page, { x, y }) {
  await page.mouse.move(x, y, { steps: 12 });
  await page.mouse.up();
}

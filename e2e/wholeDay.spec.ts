import { expect, test } from '@playwright/test';
import { control, openSoak, tap } from './support';

const TEXT_COLOURS = { light: 'rgb(23, 28, 26)', dark: 'rgb(243, 246, 244)' };

/** Words on the screen in front; the ones beneath it stay in the page. */
function words(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

async function arrive(page) {
  await openSoak(page, { now: '2027-01-07T08:00' });
  for (const card of ['Trying counts', 'Plans can change', 'Nothing to break']) {
    await expect(control(page, card, 'heading')).toBeInViewport({ ratio: 1 });
    await tap(page, 'Next');
  }
  await tap(page, 'Allow notifications');
  await expect(words(page, 'Notifications are on.')).toBeVisible();
  await tap(page, 'Continue');

  await tap(page, 'Good', 'radio');
  await control(page, 'Note', 'textbox').fill('Slept well');
  await tap(page, 'Start my day');
  await expect(words(page, "Nothing planned. That's allowed.")).toBeVisible();
}

async function plan(page) {
  await tap(page, 'Add a task');
  await tap(page, 'Today', 'radio');
  for (const title of ['Call mum', 'Tidy desk', 'Find the tax letter']) {
    await control(page, 'Title', 'textbox').fill(title);
    await tap(page, 'Add to Today');
    await expect(control(page, 'Title', 'textbox')).toHaveValue('');
  }
  await tap(page, 'Close');

  await tap(page, 'More', 'tab');
  await tap(page, 'Routines');
  await tap(page, 'New routine');
  await control(page, 'Title', 'textbox').fill('Stretch');
  await tap(page, 'Save');
  await tap(page, 'Back');
  await tap(page, 'Today', 'tab');
}

async function earnFruit(page) {
  await tap(page, 'Call mum', 'checkbox');
  await tap(page, 'Tidy desk');
  await tap(page, 'Tried');
  await tap(page, 'Stretch', 'checkbox');
  await expect(words(page, '3 fruit')).toBeVisible();
}

async function reflect(page) {
  await openSoak(page, { now: '2027-01-07T20:30' });
  await tap(page, 'Look back on today');
  await expect(words(page, '2 done and 1 tried.')).toBeVisible();
  await expect(words(page, 'You arrived feeling good, ticking along.')).toBeVisible();
  await control(page, "One thing I'm glad about", 'textbox').fill('Cardamom buns');
  await tap(page, 'Save and rest');
  await expect(control(page, "Revisit today's reflection")).toBeVisible();
}

async function lookBackNextMorning(page) {
  await openSoak(page, { now: '2027-01-08T08:00' });
  await tap(page, 'Skip');
  await expect(words(page, '0 fruit')).toBeVisible();
  await tap(page, 'Basket', 'tab');
  await expect(control(page, 'Find the tax letter', 'checkbox')).toBeVisible();

  await tap(page, 'More', 'tab');
  await tap(page, 'History');
  await tap(page, /7 January, 3 fruit · Good/);
  for (const kept of ['Call mum', 'Tidy desk', 'Stretch', 'Slept well', 'Cardamom buns']) {
    await expect(words(page, kept)).toBeVisible();
  }
  await expect(words(page, 'Find the tax letter')).toBeHidden();
}

for (const colorScheme of ['light', 'dark'] as const) {
  test(`a whole day, from first launch to next morning's History, in the ${colorScheme} theme`, async ({
    page,
  }) => {
    await page.emulateMedia({ colorScheme });

    await arrive(page);
    await plan(page);
    await earnFruit(page);
    await reflect(page);
    await lookBackNextMorning(page);

    await expect(control(page, 'History', 'heading')).toHaveCSS('color', TEXT_COLOURS[colorScheme]);
  });
}

import { readFile } from 'node:fs/promises';
import { expect, test } from '@playwright/test';
import { control, openSoak, tap } from './support';

const SAMPLE = { data: 'sample', now: '2027-01-07T09:00' };

async function openSettings(page) {
  await tap(page, 'More', 'tab');
  await tap(page, 'Settings');
}

async function exportBackup(page) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    tap(page, 'Export a backup'),
  ]);
  return readFile(await download.path());
}

async function pickBackup(page, buffer) {
  const [picker] = await Promise.all([
    page.waitForEvent('filechooser'),
    tap(page, 'Restore from a backup'),
  ]);
  await picker.setFiles({ name: 'soak.json', mimeType: 'application/json', buffer });
}

test('export, erase and restore give the whole planner back', async ({ page }) => {
  await openSoak(page, SAMPLE);
  await openSettings(page);
  const backup = await exportBackup(page);

  await tap(page, 'Erase everything');
  await tap(page, "I know this can't be undone", 'switch');
  await tap(page, 'Erase it all');
  await expect(control(page, 'Trying counts', 'heading')).toBeVisible();
  await tap(page, 'Skip');
  await tap(page, 'Continue');
  await tap(page, 'Skip');

  await openSettings(page);
  await pickBackup(page, backup);
  await expect(page.getByText('4 routines')).toBeVisible();
  await tap(page, 'Replace everything');
  await expect(page.getByText('Your backup is restored.')).toBeVisible();

  expect(String(await exportBackup(page))).toBe(String(backup));
});

test('settings last across a restart', async ({ page }) => {
  await openSoak(page, SAMPLE);
  await openSettings(page);
  await tap(page, 'Dark', 'radio');
  await tap(page, '02:00', 'radio');
  await expect(control(page, '02:00', 'radio')).toBeChecked();

  await openSoak(page, SAMPLE);
  await openSettings(page);

  await expect(control(page, 'Dark', 'radio')).toBeChecked();
  await expect(control(page, '02:00', 'radio')).toBeChecked();
});

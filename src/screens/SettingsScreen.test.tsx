import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { openApp, settle, tap } from '../../test/support/app';
import { aBackup, asFile } from '../../test/support/backup';
import {
  aCheckIn,
  aFinishedTask,
  aTask,
  MONDAY,
  SUNDAY,
  TUESDAY,
} from '../../test/support/records';
import { schemes } from '../theme';

const gym = aTask('Gym', { date: MONDAY });
const tasks = [aTask('Swim'), aTask('Read'), aFinishedTask('Bake', SUNDAY)];
const backupFile = asFile(aBackup({ tasks, checkIns: [aCheckIn(SUNDAY)] }));

async function openSettings(options = {}) {
  const phone = await openApp({ tasks: [gym], ...options });
  await tap('More', 'tab');
  await tap('Settings');
  return phone;
}

async function pick(file) {
  const phone = await openSettings();
  phone.files.handIn(file);
  await tap('Restore from a backup');
  return phone;
}

async function agreeToErase() {
  await tap('Erase everything');
  await tap("I know this can't be undone", 'switch');
  await tap('Erase it all');
}

describe('settings', () => {
  it('turns dark at once', async () => {
    await openSettings();

    await tap('Dark', 'radio');

    expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({
      color: schemes.dark.text,
    });
  });

  it('saves reduced motion', async () => {
    const phone = await openSettings();

    await tap('Reduce motion', 'switch');

    expect(await phone.stored('settings')).toMatchObject([{ reducedMotion: true }]);
  });

  it('says when the phone already reduces motion', async () => {
    AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(true);
    await openSettings();
    AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(false);

    expect(screen.getByText(/Your phone already asks for this/)).toBeOnTheScreen();
  });

  it('turns the day over when the new day start has already passed', async () => {
    const phone = await openSettings({ now: `${TUESDAY}T02:30` });

    await tap('02:00', 'radio');

    expect(await phone.stored('tasks')).toMatchObject([{ returned: true }]);
  });

  it('keeps the old choice when the new one cannot be saved', async () => {
    const phone = await openSettings();
    phone.sqlite.breakWrites();

    await tap('Dark', 'radio');

    expect(screen.getByRole('radio', { name: 'Auto' })).toBeChecked();
    expect(screen.getByText("That didn't save. Nothing has changed.")).toBeOnTheScreen();
  });

  it('says where data can go beyond the phone', async () => {
    await openSettings();

    expect(screen.getByText(/backups can include your planner.*iCloud/)).toBeOnTheScreen();
  });
});

describe('export', () => {
  it('opens one share sheet for a double tap', async () => {
    const phone = await openSettings();
    const row = screen.getByRole('button', { name: 'Export a backup' });

    fireEvent.press(row);
    fireEvent.press(row);
    await settle();

    expect(phone.files.shared).toHaveLength(1);
  });

  it('can be tried again when the file could not be made', async () => {
    const phone = await openSettings();
    jest.spyOn(phone.files, 'share').mockRejectedValueOnce(new Error('ENOSPC'));
    await tap('Export a backup');
    expect(screen.getByText(/couldn't make or share the file/)).toBeOnTheScreen();

    await tap('Export again');

    expect(phone.files.shared).toHaveLength(1);
  });
});

describe('Restore', () => {
  it('shows what the file holds', async () => {
    await pick(backupFile);

    for (const line of [
      /Exported Sun,? 10 Jan/,
      '2 open tasks',
      '1 task done or tried',
      '1 check-in',
    ]) {
      expect(screen.getByText(line)).toBeOnTheScreen();
    }
  });

  it('warns of a backup with nothing in it', async () => {
    await pick(asFile(aBackup()));

    expect(screen.getByText(/has no tasks, routines or notes/)).toBeOnTheScreen();
  });

  it('changes nothing unless the user agrees', async () => {
    const phone = await pick(backupFile);

    await tap('Keep what I have');

    expect(await phone.stored('tasks')).toEqual([gym]);
  });

  it('replaces everything once the user agrees', async () => {
    const phone = await pick(backupFile);

    await tap('Replace everything');

    expect(await phone.stored('tasks')).toEqual(tasks);
    expect(screen.getByText(/Your backup is restored/)).toBeOnTheScreen();
  });

  it('shows that it is working, and cannot be dismissed meanwhile', async () => {
    const phone = await pick(backupFile);
    phone.sqlite.withTransactionAsync = () => new Promise(() => {});
    await tap('Replace everything');

    fireEvent.press(screen.getByLabelText('Dismiss', { includeHiddenElements: true }));
    await settle();

    expect(screen.getByText('Restoring…')).toBeOnTheScreen();
  });

  it('names what is wrong with a file', async () => {
    await pick(backupFile.subarray(0, 200));

    expect(screen.getByText(/cut short or damaged/)).toBeOnTheScreen();
  });

  it('explains a file that the phone will not open', async () => {
    const phone = await openSettings();
    phone.files.pick = async () => ({ size: 1, bytes: () => Promise.reject(new Error('EIO')) });

    await tap('Restore from a backup');

    expect(screen.getByText(/couldn't open that file/)).toBeOnTheScreen();
  });

  it('keeps the file for another try when the write fails', async () => {
    const phone = await pick(backupFile);
    phone.sqlite.breakWrites();
    await tap('Replace everything');
    expect(screen.getByRole('alert')).toHaveTextContent(/nothing has changed/);
    phone.sqlite.mendWrites();

    await tap('Replace everything');

    expect(await phone.stored('tasks')).toEqual(tasks);
  });
});

describe('Erase', () => {
  it('does nothing until the user says that they are sure', async () => {
    const phone = await openSettings();
    await tap('Erase everything');

    await tap('Erase it all');

    expect(await phone.stored('tasks')).toEqual([gym]);
  });

  it('offers an export first, and goes on asking', async () => {
    const phone = await openSettings();
    await tap('Erase everything');

    await tap('Export a backup first');

    expect(phone.files.shared).toHaveLength(1);
    expect(screen.getByRole('heading', { name: 'Erase everything?' })).toBeOnTheScreen();
  });

  it('returns to Welcome', async () => {
    await openSettings();

    await agreeToErase();

    expect(screen.getByRole('heading', { name: 'Trying counts' })).toBeOnTheScreen();
  });

  it('says so when the write fails', async () => {
    const phone = await openSettings();
    phone.sqlite.breakWrites();

    await agreeToErase();

    expect(screen.getByRole('alert')).toHaveTextContent(/nothing has changed/);
  });
});

import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { chooseAction, openApp, returnAt, settle, tap } from '../../test/support/app';
import { aFamily, aReturnedTask, aTask, MONDAY, TUESDAY } from '../../test/support/records';

const desk = aTask('Tidy desk', { date: MONDAY });

describe('ticking a task', () => {
  it('drops a yuzu, with a haptic', async () => {
    const phone = await openApp({ tasks: [desk] });

    await tap('Tidy desk', 'checkbox');

    expect(screen.getByTestId('yuzu-falling', { includeHiddenElements: true })).toBeOnTheScreen();
    expect(phone.haptics.tick).toHaveBeenCalledTimes(1);
  });

  it("fades the yuzu in under the phone's own reduced motion", async () => {
    AccessibilityInfo.isReduceMotionEnabled.mockResolvedValueOnce(true);
    await openApp({ tasks: [desk] });

    await tap('Tidy desk', 'checkbox');

    expect(screen.getByTestId('yuzu-fading', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it('can be undone', async () => {
    await openApp({ tasks: [desk] });
    await tap('Tidy desk', 'checkbox');

    await tap('Undo');

    expect(screen.getByRole('checkbox', { name: 'Tidy desk' })).not.toBeChecked();
    expect(screen.getByText('0 fruit')).toBeOnTheScreen();
  });

  it('counts only once a failed write has been tried again', async () => {
    const phone = await openApp({ tasks: [desk] });
    phone.sqlite.breakWrites();
    await tap('Tidy desk', 'checkbox');
    expect(screen.getByText('0 fruit')).toBeOnTheScreen();

    phone.sqlite.mendWrites();
    await tap('Try again');

    expect(screen.getByText('1 fruit')).toBeOnTheScreen();
  });
});

it('says how far off the next task is, and nothing of one whose time has passed', async () => {
  const at = (startTime) => aTask(`At ${startTime}`, { date: MONDAY, startTime });

  await openApp({ tasks: [at('08:00'), at('09:25'), at('11:00')] });

  expect(screen.getByText('08:00 · 30 min')).toBeOnTheScreen();
  expect(screen.getByText('09:25 · 30 min · in 25 min')).toBeOnTheScreen();
  expect(screen.getByText('11:00 · 30 min')).toBeOnTheScreen();
});

it('lets a screen reader send a task back to the basket, and announces it', async () => {
  await openApp({ tasks: [desk] });

  await chooseAction('Tidy desk', 'Back to basket');

  expect(screen.getByText("Nothing planned. That's allowed.")).toBeOnTheScreen();
  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenLastCalledWith(
    'Moved “Tidy desk” to Someday, in your basket.',
    { queue: true },
  );
});

it('gives checkboxes to steps and none to their parent', async () => {
  await openApp({ tasks: aFamily('Studio', ['Bins'], { date: MONDAY }) });

  expect(screen.getByRole('checkbox', { name: 'Bins' })).toBeOnTheScreen();
  expect(screen.queryByRole('checkbox', { name: 'Studio' })).toBeNull();
});

it('turns the day at the boundary while the app is open', async () => {
  const phone = await openApp({ now: `${TUESDAY}T03:59`, tasks: [desk] });

  phone.clock.advance(60_000);
  await settle(60_000);

  expect(screen.getByText('A few things came back')).toBeOnTheScreen();
});

describe('the note about tasks that came back', () => {
  it('brings them back in one tap, and then goes', async () => {
    await openApp({ tasks: [aReturnedTask('Report')] });

    await tap('Bring them back');

    expect(screen.getByRole('checkbox', { name: 'Report' })).toBeOnTheScreen();
    expect(screen.queryByText('A few things came back')).toBeNull();
  });

  it('stays dismissed for the day', async () => {
    const phone = await openApp({ tasks: [aReturnedTask('Report')] });

    await tap('Hide this for today');
    await returnAt(phone, `${MONDAY}T17:00`);

    expect(screen.queryByText('A few things came back')).toBeNull();
  });

  it('is not shown on a day when nothing came back', async () => {
    await openApp({ now: `${TUESDAY}T09:00`, tasks: [aReturnedTask('Report')] });

    expect(screen.queryByText('A few things came back')).toBeNull();
  });
});

it('lightens the day to the tasks that are kept', async () => {
  const phone = await openApp({
    tasks: ['A', 'B', 'C'].map((title) => aTask(title, { date: MONDAY })),
  });

  await tap('Lighten today');
  await tap('B', 'checkbox');
  await tap('Send the rest to the basket');

  expect(await phone.stored('tasks')).toMatchObject([
    { date: null },
    { date: MONDAY },
    { date: null },
  ]);
});

it("softens a parent's next step in its place", async () => {
  await openApp({ tasks: aFamily('Studio', ['Bins', 'Floor'], { date: MONDAY }) });

  await chooseAction('Studio', 'Make gentle');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Just 5 minutes: Bins');
});

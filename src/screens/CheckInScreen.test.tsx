import Slider from '@react-native-community/slider';
import { fireEvent, screen } from '@testing-library/react-native';
import { openApp, returnAt, settle, tap, type } from '../../test/support/app';
import { aCheckIn, MONDAY, SUNDAY, TUESDAY } from '../../test/support/records';

const HINT = /at most 3 tasks/;

const openCheckIn = (options = {}) => openApp({ settings: { checkInSkippedOn: null }, ...options });
const energySlider = () => screen.getByRole('adjustable', { name: 'Energy' });

async function slideTo(energy) {
  fireEvent(screen.UNSAFE_getByType(Slider), 'valueChange', energy);
  await settle();
}

async function adjustEnergy(actionName) {
  fireEvent(energySlider(), 'accessibilityAction', { nativeEvent: { actionName } });
  await settle();
}

it('saves the mood, the energy and the note', async () => {
  const phone = await openCheckIn();

  await tap('Good', 'radio');
  await slideTo(5);
  await type('Note', " Slept well, didn't I ");
  await tap('Start my day');

  expect(await phone.stored('checkIns')).toMatchObject([
    { date: MONDAY, mood: 4, energy: 5, note: "Slept well, didn't I" },
  ]);
});

it('counts a check-in made in the small hours for the day before', async () => {
  const phone = await openCheckIn({ now: `${TUESDAY}T01:00` });

  await tap('Start my day');

  expect(await phone.stored('checkIns')).toMatchObject([{ date: MONDAY }]);
});

it('opens Today after saving, wherever it was opened from', async () => {
  await openApp();
  await tap('More', 'tab');
  await tap('Check-in');

  await tap('Start my day');

  expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
});

it("edits the day's check-in when it is opened again", async () => {
  const earlier = aCheckIn(MONDAY, { mood: 2, energy: 4, note: 'Foggy' });
  const phone = await openApp({ checkIns: [earlier] });

  await tap('Feeling Low. Change your check-in');
  await tap('Bright', 'radio');
  await tap('Save');

  expect(await phone.stored('checkIns')).toEqual([{ ...earlier, mood: 5 }]);
});

it('lets a screen reader lower the energy, as far as 1', async () => {
  await openCheckIn();

  await adjustEnergy('decrement');
  await adjustEnergy('decrement');
  await adjustEnergy('decrement');

  expect(energySlider()).toHaveAccessibilityValue({ text: 'Nearly empty, 1 of 5' });
});

it('says how much of a long note to take out', async () => {
  const phone = await openCheckIn();

  await type('Note', '🍋'.repeat(283));
  await tap('Start my day');

  expect(screen.getByRole('alert')).toHaveTextContent(/280 characters. Take out 3/);
  expect(await phone.stored('checkIns')).toEqual([]);
});

it('asks before Skip drops a note', async () => {
  await openCheckIn();
  await type('Note', 'Foggy');

  await tap('Skip');
  await tap('Keep editing');

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Foggy');
});

it('keeps the answers for another try when the write fails', async () => {
  const phone = await openCheckIn();
  await tap('Rough', 'radio');
  await type('Note', 'Foggy');
  phone.sqlite.breakWrites();
  await tap('Start my day');
  phone.sqlite.mendWrites();

  await tap('Try again');

  expect(await phone.stored('checkIns')).toMatchObject([{ mood: 1, note: 'Foggy' }]);
});

describe('the low-energy hint', () => {
  it('appears as the slider comes down to 2', async () => {
    await openCheckIn();
    expect(screen.queryByText(HINT)).toBeNull();

    await slideTo(2);

    expect(screen.getByText(HINT)).toBeOnTheScreen();
  });

  it('follows to Today', async () => {
    await openCheckIn();
    await slideTo(1);

    await tap('Start my day');

    expect(screen.getByText('0 fruit')).toBeOnTheScreen();
    expect(screen.getByText(HINT)).toBeOnTheScreen();
  });

  it('does not carry over from yesterday', async () => {
    await openApp({ checkIns: [aCheckIn(SUNDAY, { energy: 1 })] });

    expect(screen.queryByText(HINT)).toBeNull();
  });
});

it('saves an edit that was left open overnight to the day it belongs to', async () => {
  const phone = await openApp({ checkIns: [aCheckIn(MONDAY)] });
  await tap(/Change your check-in/);
  await tap('Rough', 'radio');

  await returnAt(phone, `${TUESDAY}T08:00`);
  await tap('Save');

  expect(await phone.stored('checkIns')).toMatchObject([{ date: MONDAY, mood: 1 }]);
});

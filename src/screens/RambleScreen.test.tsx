import { act, screen } from '@testing-library/react-native';
import { openApp, pickTime, tap, type } from '../../test/support/app';
import { TUESDAY } from '../../test/support/records';

const transcript = () => screen.getByLabelText('Your ramble');

async function openRamble(options = {}) {
  const phone = await openApp(options);
  phone.speech.keepQuiet();
  await tap('Ramble');
  return phone;
}

async function startTalking() {
  const phone = await openRamble();
  await tap('Start talking');
  return phone;
}

async function planFrom(words) {
  const phone = await openRamble();
  await type('Your ramble', words);
  await tap('Make a plan');
  return phone;
}

describe('talking', () => {
  test('words show as they are said, and a pause loses none', async () => {
    const { speech } = await startTalking();
    act(() => {
      speech.say('call mum');
      speech.beginSaying('tidy');
      speech.beginSaying('tidy desk');
    });
    expect(transcript()).toHaveProp('value', 'call mum\ntidy desk');
  });

  test('making a plan waits for the last words', async () => {
    const { speech } = await startTalking();
    const { stop } = speech;
    speech.stop = () => undefined;
    await tap('Make a plan');
    await act(async () => {
      speech.say('tidy desk');
      stop();
    });
    expect(screen.getByRole('checkbox', { name: 'Keep Tidy desk' })).toBeChecked();
  });

  test('typing takes over from the microphone', async () => {
    const { speech } = await startTalking();
    act(() => speech.beginSaying('call mom'));
    await type('Your ramble', 'call mum');
    expect(transcript()).toHaveDisplayValue('call mum');
    expect(speech.isListening()).toBe(false);
  });

  test('the microphone stops when the screen is left', async () => {
    const { speech } = await startTalking();
    await tap('Close');
    expect(speech.isListening()).toBe(false);
  });

  test('silence asks for another try', async () => {
    await startTalking();
    await tap('Stop listening');
    expect(screen.getByRole('alert')).toHaveTextContent("Didn't catch that — try again or type.");
  });

  test('a refused microphone offers typing', async () => {
    await openRamble({ deny: ['speech'] });
    await tap('Start talking');
    expect(screen.getByRole('alert')).toHaveTextContent(/microphone. You can type instead/);
  });

  test('a language that does not download says so', async () => {
    const { speech } = await startTalking();
    speech.downloadLanguage = () => Promise.reject(new Error('offline'));
    act(() => speech.giveUp('needsLanguage'));
    await tap('Download the language');
    expect(screen.getByText(/That didn't download/)).toBeOnTheScreen();
  });
});

describe('drafts', () => {
  test('only the ticked drafts are kept', async () => {
    const phone = await planFrom('call mum. tidy desk');
    await tap('Keep Call mum', 'checkbox');
    await tap('Keep 1 task');
    expect(await phone.stored('tasks')).toMatchObject([{ title: 'Tidy desk' }]);
  });

  test('a draft is saved with the title, day and time that it was given', async () => {
    const phone = await planFrom('tidy desk');
    await tap('Basket. Change the day of Tidy desk');
    await tap('Tomorrow', 'radio');
    await pickTime('10:30');
    await tap('Rename Tidy desk');
    await type('Title', ' Clear desk ');
    await tap('Keep 1 task');
    expect(await phone.stored('tasks')).toMatchObject([
      { title: 'Clear desk', date: TUESDAY, startTime: '10:30' },
    ]);
  });

  test('an emptied title is asked for', async () => {
    await planFrom('tidy desk');
    await tap('Rename Tidy desk');
    await type('Title', ' ');
    await tap('Keep 1 task');
    expect(screen.getByRole('alert')).toHaveTextContent('Give it a few words first.');
  });

  test('adding to the ramble keeps the choices already made', async () => {
    await planFrom('tidy desk');
    await tap('Keep Tidy desk', 'checkbox');
    await type('Your ramble', 'call mum. tidy desk');
    await tap('Update the plan');
    expect(screen.getByRole('checkbox', { name: 'Keep Call mum' })).toBeChecked();
    expect(screen.getByRole('checkbox', { name: 'Keep Tidy desk' })).not.toBeChecked();
  });
});

describe('losing no words', () => {
  test('the pieces after the twentieth wait in the transcript', async () => {
    const lines = Array.from({ length: 25 }, (_, index) => `wrap present ${index + 1}`);
    await planFrom(lines.join('\n'));
    expect(screen.getByText(/The other 5 stay in your ramble/)).toBeOnTheScreen();
    await tap('Keep 20 tasks');
    expect(transcript()).toHaveProp('value', lines.slice(20).join('\n'));
  });

  test('text over 20,000 characters is kept, with a message', async () => {
    const words = 'a'.repeat(20_005);
    await planFrom(words);
    expect(screen.getByRole('alert')).toHaveTextContent(/20,000 characters, so take out 5/);
    expect(transcript()).toHaveDisplayValue(words);
  });

  test('a plan that did not save can be tried again', async () => {
    const phone = await planFrom('call mum. tidy desk');
    phone.sqlite.breakWrites();
    await tap('Keep 2 tasks');
    phone.sqlite.mendWrites();
    await tap('Try again');
    expect(await phone.stored('tasks')).toHaveLength(2);
  });

  test('leaving with unsaved words asks first', async () => {
    await openRamble();
    await type('Your ramble', 'call mum');
    await tap('Close');
    await tap('Keep editing');
    expect(transcript()).toHaveDisplayValue('call mum');
  });
});

import { ExpoSpeechRecognitionModule as recogniser } from 'expo-speech-recognition';
import { AppState, Platform } from 'react-native';
import { phoneSpeech } from './speech';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async () => {},
  deactivateKeepAwake: async () => {},
}));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-GB', languageCode: 'en' }],
}));
jest.mock('expo-speech-recognition', () => ({ ExpoSpeechRecognitionModule: {} }));

const settle = () => jest.advanceTimersByTimeAsync(0);

/** Behaves as the native module does: events come later, and an abort is an error and then an end. */
function aRecogniser({ onDevice = true, granted = true, installed = ['en-GB'], ...rest } = {}) {
  const subscriptions = new Set();
  const emit = (name, event) =>
    [...subscriptions].filter((each) => each.name === name).forEach((each) => each.handle(event));
  const emitSoon = (name, event) => setTimeout(() => emit(name, event));
  let microphoneOn = false;
  function release() {
    microphoneOn = false;
    emitSoon('end');
  }

  Object.assign(recogniser, {
    supportsOnDeviceRecognition: () => onDevice,
    getSupportedLocales: async () => ({ locales: ['en-GB', 'en-US'], installedLocales: installed }),
    requestMicrophonePermissionsAsync: async () => ({ granted }),
    androidTriggerOfflineModelDownload: jest.fn(async () => ({ status: 'opened_dialog' })),
    start: jest.fn(() => (microphoneOn = true)),
    setAudioSessionActiveIOS: jest.fn(),
    stop: release,
    abort() {
      emitSoon('error', { error: 'aborted' });
      release();
    },
    addListener(name, handle) {
      const subscription = { name, handle };
      subscriptions.add(subscription);
      return { remove: () => subscriptions.delete(subscription) };
    },
    ...rest,
  });
  return {
    emit,
    hear: (transcript, isFinal) => emit('result', { isFinal, results: [{ transcript }] }),
    isMicrophoneOn: () => microphoneOn,
  };
}

function onAndroid(version = 34) {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

/** Starts listening, and gives the list that events are written to. */
async function listen() {
  const events = [];
  phoneSpeech.start({
    partial: (words) => events.push(`partial: ${words}`),
    final: (words) => events.push(`final: ${words}`),
    error: (problem) => events.push(`error: ${problem}`),
    end: () => events.push('end'),
  });
  await settle();
  return events;
}

async function stop() {
  phoneSpeech.stop();
  await settle();
}

beforeEach(() => {
  jest.useFakeTimers();
  AppState.addEventListener = jest.fn(() => ({ remove() {} }));
});

afterEach(async () => {
  phoneSpeech.stop();
  await jest.runAllTimersAsync();
  jest.restoreAllMocks();
});

describe('keeping speech on the phone', () => {
  test("it asks for on-device recognition in the phone's language", async () => {
    aRecogniser();
    await listen();
    expect(recogniser.start).toHaveBeenCalledWith(
      expect.objectContaining({ lang: 'en-GB', requiresOnDeviceRecognition: true }),
    );
  });

  test('a phone with no on-device recogniser never starts', async () => {
    aRecogniser({ onDevice: false });
    expect(await listen()).toEqual(['error: unavailable', 'end']);
    expect(recogniser.start).not.toHaveBeenCalled();
  });

  test('Android 12 never starts, though it claims support', async () => {
    onAndroid(32);
    aRecogniser();
    expect(await listen()).toEqual(['error: unavailable', 'end']);
    expect(recogniser.start).not.toHaveBeenCalled();
  });

  test('Android never starts without the language installed', async () => {
    onAndroid();
    aRecogniser({ installed: ['fr-FR'] });
    expect(await listen()).toEqual(['error: needsLanguage', 'end']);
    expect(recogniser.start).not.toHaveBeenCalled();
  });

  test('Android makes do with another installed English', async () => {
    onAndroid();
    aRecogniser({ installed: ['en-US'] });
    await listen();
    expect(recogniser.start).toHaveBeenCalledWith(expect.objectContaining({ lang: 'en-US' }));
  });

  test('the language is downloaded only on request', async () => {
    onAndroid();
    aRecogniser({ installed: [] });
    await listen();
    await phoneSpeech.downloadLanguage();
    expect(recogniser.androidTriggerOfflineModelDownload.mock.calls).toEqual([
      [{ locale: 'en-GB' }],
    ]);
  });
});

describe('hearing words', () => {
  test('each phrase between pauses is given once, trimmed', async () => {
    const { hear } = aRecogniser();
    const events = await listen();
    hear('call', false);
    hear('call mum', true);
    hear(' tidy desk', true);
    await stop();
    expect(events).toEqual(['partial: call', 'final: call mum', 'final: tidy desk', 'end']);
  });

  test.each([
    ['an end', 'end', undefined],
    ['an empty final', 'result', { isFinal: true, results: [] }],
    ['no match', 'nomatch', undefined],
    ['a phone call', 'error', { error: 'interrupted' }],
  ])('a phrase cut short by %s is kept', async (_, name, event) => {
    const { hear, emit } = aRecogniser();
    const events = await listen();
    hear('call mum', false);
    emit(name, event);
    expect(events).toContain('final: call mum');
  });

  test('silence after good words is no error', async () => {
    const { hear, emit } = aRecogniser();
    const events = await listen();
    hear('call mum', true);
    emit('error', { error: 'no-speech' });
    await settle();
    expect(events).toEqual(['final: call mum', 'end']);
  });
});

describe('problems', () => {
  test('a refused microphone is denied', async () => {
    aRecogniser({ granted: false });
    expect(await listen()).toEqual(['error: denied', 'end']);
  });

  test.each([
    ['ios', 'no-speech', 'silence'],
    ['ios', 'not-allowed', 'denied'],
    ['ios', 'service-not-allowed', 'unavailable'],
    ['ios', 'language-not-supported', 'unavailable'],
    ['android', 'speech-timeout', 'silence'],
    ['android', 'service-not-allowed', 'denied'],
    ['android', 'too-many-requests', 'interrupted'],
  ])('on %s, %s means %s', async (platform, error, problem) => {
    if (platform === 'android') onAndroid();
    const { emit } = aRecogniser();
    const events = await listen();
    emit('error', { error });
    await settle();
    expect(events).toEqual([`error: ${problem}`, 'end']);
  });

  test('a recogniser that rejects is unavailable', async () => {
    onAndroid();
    aRecogniser({ getSupportedLocales: () => Promise.reject(new Error('error_14')) });
    expect(await listen()).toEqual(['error: unavailable', 'end']);
  });
});

describe('letting go of the microphone', () => {
  test('a stop during the permission prompt means that it never opens', async () => {
    let answer;
    const prompt = new Promise((resolve) => (answer = resolve));
    const { isMicrophoneOn } = aRecogniser({ requestMicrophonePermissionsAsync: () => prompt });
    const events = await listen();
    await stop();
    answer({ granted: true });
    await settle();
    expect(isMicrophoneOn()).toBe(false);
    expect(events).toEqual(['end']);
  });

  test('a recogniser that ignores a stop is cut off', async () => {
    const { isMicrophoneOn } = aRecogniser({ stop() {} });
    await listen();
    await stop();
    await jest.runAllTimersAsync();
    expect(isMicrophoneOn()).toBe(false);
  });

  test('it closes when the app goes to the background', async () => {
    const { isMicrophoneOn } = aRecogniser();
    await listen();
    const [, onAppState] = AppState.addEventListener.mock.lastCall;
    onAppState('background');
    expect(isMicrophoneOn()).toBe(false);
  });

  test('the end of one turn does not close the next', async () => {
    const { hear } = aRecogniser();
    await listen();
    phoneSpeech.stop();
    const events = await listen();
    hear('tidy desk', true);
    expect(events).toEqual(['final: tidy desk']);
  });
});

test("it takes US English when the phone's own dialect is not on offer", async () => {
  aRecogniser({ installed: ['de-DE', 'en-AE', 'en-US'] });
  await listen();
  expect(recogniser.start).toHaveBeenCalledWith(expect.objectContaining({ lang: 'en-US' }));
});

test('it lets other audio carry on afterwards on iOS', async () => {
  aRecogniser();
  await listen();
  await stop();
  expect(recogniser.setAudioSessionActiveIOS).toHaveBeenCalledWith(false, {
    notifyOthersOnDeactivation: true,
  });
});

import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getLocales } from 'expo-localization';
import { ExpoSpeechRecognitionModule as recogniser } from 'expo-speech-recognition';
import { AppState, Linking, Platform } from 'react-native';

export type SpeechProblem = 'denied' | 'unavailable' | 'needsLanguage' | 'silence' | 'interrupted';

export type SpeechListener = {
  /** The phrase being said. Each one replaces the last. */
  partial(words: string): void;
  /** A finished phrase, which takes the place of its partials. */
  final(words: string): void;
  error(problem: SpeechProblem): void;
  /** Comes last after every start, whatever happened. */
  end(): void;
};

export type SpeechService = {
  /** Listens, through pauses, until it is stopped or the app goes to the background. */
  start(listener: SpeechListener): void;
  stop(): void;
  /** Asks the phone to fetch its offline language, which answers `needsLanguage`. */
  downloadLanguage(): Promise<void>;
  /** Opens the page where the microphone can be allowed, which answers `denied`. */
  openSettings(): void;
};

// Before this, Android treats on-device recognition as a preference.
const ANDROID_13 = 33;
// Android holds the microphone until its recogniser answers a stop, which it may never do.
const LAST_WORDS_WAIT_MS = 1500;
const AWAKE_TAG = 'speech';

/** The phone's own tag, such as en-NL, may not be on offer. Then the same language will do. */
function closestTo(offered: string[]): string | undefined {
  const [{ languageTag, languageCode }] = getLocales();
  const dialects = offered.filter((tag) => tag.startsWith(`${languageCode}-`));
  // US English is the dialect that a phone is most likely to have on the device.
  return [languageTag, 'en-US'].find((tag) => dialects.includes(tag)) ?? dialects[0];
}

/** A language that is recognised without a network, or why there is none. */
async function findOnDeviceLanguage(): Promise<{ lang: string } | { problem: SpeechProblem }> {
  const isOldAndroid = Platform.OS === 'android' && Platform.Version < ANDROID_13;
  if (isOldAndroid || !recogniser.supportsOnDeviceRecognition()) return { problem: 'unavailable' };

  // iOS lists every language as installed. Our patch makes it refuse one that is not.
  const { locales, installedLocales } = await recogniser.getSupportedLocales({});
  const lang = closestTo(installedLocales);
  if (lang) return { lang };
  return { problem: closestTo(locales) ? 'needsLanguage' : 'unavailable' };
}

/** The library leaves its audio session active on iOS, which would keep the user's music stopped. */
async function giveBackAudio(): Promise<void> {
  if (Platform.OS === 'ios')
    recogniser.setAudioSessionActiveIOS(false, { notifyOthersOnDeactivation: true });
}

function problemFor(errorCode: string): SpeechProblem | null {
  switch (errorCode) {
    // Silence can follow good words, so it is judged at the end by what was heard.
    case 'no-speech':
    case 'speech-timeout':
      return null;
    case 'not-allowed':
      return 'denied';
    case 'service-not-allowed':
      return Platform.OS === 'android' ? 'denied' : 'unavailable';
    case 'language-not-supported':
      return 'unavailable';
    default:
      return 'interrupted';
  }
}

/** Holds the microphone, and settles once it is let go. */
function recognise(lang: string, listener: SpeechListener, stopped: AbortSignal) {
  return new Promise<SpeechProblem | null>((resolve) => {
    let unfinished = '';
    let heardWords = false;
    let lastWordsTimer: ReturnType<typeof setTimeout> | undefined;

    function hear(words: string, isFinal: boolean) {
      if (!words) return;
      heardWords = true;
      unfinished = isFinal ? '' : words;
      if (isFinal) listener.final(words);
      else listener.partial(words);
    }

    function finish(problem: SpeechProblem | null) {
      clearTimeout(lastWordsTimer);
      stopped.removeEventListener('abort', windDown);
      subscriptions.forEach((subscription) => subscription.remove());
      hear(unfinished, true);
      resolve(problem ?? (heardWords ? null : 'silence'));
    }

    function cutOff(problem: SpeechProblem | null) {
      finish(problem);
      recogniser.abort();
    }

    function windDown() {
      lastWordsTimer = setTimeout(() => cutOff(null), LAST_WORDS_WAIT_MS);
      recogniser.stop();
    }

    recogniser.start({
      lang,
      requiresOnDeviceRecognition: true,
      continuous: true,
      interimResults: true,
      addsPunctuation: true,
      maxAlternatives: 1,
    });
    stopped.addEventListener('abort', windDown);
    const subscriptions = [
      recogniser.addListener('result', ({ results, isFinal }) => {
        // iOS can close a phrase with an empty final.
        hear(results[0]?.transcript.trim() || unfinished, isFinal);
      }),
      recogniser.addListener('nomatch', () => hear(unfinished, true)),
      recogniser.addListener('error', ({ error }) => {
        if (error !== 'aborted') cutOff(problemFor(error));
      }),
      recogniser.addListener('end', () => finish(null)),
      AppState.addEventListener('change', (state) => {
        if (state === 'background') cutOff(null);
      }),
    ];
  });
}

async function getReady(): ReturnType<typeof findOnDeviceLanguage> {
  const language = await findOnDeviceLanguage();
  if ('problem' in language) return language;
  // The wider requestPermissionsAsync also asks to send speech to Apple.
  const { granted } = await recogniser.requestMicrophonePermissionsAsync();
  return granted ? language : { problem: 'denied' };
}

async function listen(listener: SpeechListener, stopped: AbortSignal) {
  const stoppedEarly = new Promise<null>((resolve) => {
    stopped.addEventListener('abort', () => resolve(null));
  });
  const ready = await Promise.race([stoppedEarly, getReady()]);
  if (!ready) return null;
  if ('problem' in ready) return ready.problem;

  // Nobody touches the screen while talking, and a phone that locks stops listening.
  activateKeepAwakeAsync(AWAKE_TAG).catch(() => undefined);
  try {
    return await recognise(ready.lang, listener, stopped);
  } finally {
    void Promise.allSettled([deactivateKeepAwake(AWAKE_TAG), giveBackAudio()]);
  }
}

let turn = new AbortController();
let turnEnded = Promise.resolve();

export const phoneSpeech: SpeechService = {
  start(listener) {
    turn.abort();
    turn = new AbortController();
    const { signal } = turn;
    // The library's events do not say which turn they belong to, so turns never overlap.
    turnEnded = turnEnded
      .then(() => (signal.aborted ? null : listen(listener, signal)))
      .catch((): SpeechProblem => 'unavailable')
      .then((problem) => {
        if (problem) listener.error(problem);
        listener.end();
      });
  },
  stop: () => turn.abort(),
  async downloadLanguage() {
    const locale = closestTo((await recogniser.getSupportedLocales({})).locales);
    if (locale) await recogniser.androidTriggerOfflineModelDownload({ locale });
  },
  openSettings: () => void Linking.openSettings().catch(() => undefined),
};

import type { SpeechListener, SpeechProblem, SpeechService } from '../../src/services/speech';

const SAMPLE_RAMBLE = [
  'Um, I need to call mum tomorrow at 3pm.',
  'Tidy desk and then find the tax letter.',
  'Oh, and water the plants today.',
];
const WORD_MS = 220;

/** Says a sample ramble word by word. After `keepQuiet`, it says only what it is told to. */
export function createSpeechStandIn({ allowed }: { allowed: boolean }) {
  let script = SAMPLE_RAMBLE;
  let listener: SpeechListener | null = null;
  let unfinished = '';
  let heardWords = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function beginSaying(words: string) {
    unfinished = words;
    listener?.partial(words);
  }

  function say(words: string) {
    unfinished = '';
    heardWords = true;
    listener?.final(words);
  }

  function end(problem?: SpeechProblem) {
    clearTimeout(timer);
    if (unfinished) say(unfinished);
    if (problem || !heardWords) listener?.error(problem ?? 'silence');
    listener?.end();
    listener = null;
  }

  function recite([phrase, ...later]: string[], wordCount = 1) {
    if (!phrase) return;
    timer = setTimeout(() => {
      const soFar = phrase.split(' ').slice(0, wordCount).join(' ');
      if (soFar === phrase) {
        say(phrase);
        recite(later);
      } else {
        beginSaying(soFar);
        recite([phrase, ...later], wordCount + 1);
      }
    }, WORD_MS);
  }

  const service: SpeechService = {
    start(newListener) {
      end();
      listener = newListener;
      heardWords = false;
      if (allowed) recite(script);
      else end('denied');
    },
    stop: () => end(),
    downloadLanguage: () => Promise.resolve(),
    openSettings: () => undefined,
  };

  return {
    ...service,
    isListening: () => listener !== null,
    keepQuiet() {
      script = [];
    },
    beginSaying,
    say,
    giveUp: (problem: SpeechProblem) => end(problem),
  };
}

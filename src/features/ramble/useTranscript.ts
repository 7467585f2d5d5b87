import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useServices } from '../../services/services';
import type { SpeechProblem } from '../../services/speech';

/** From a tap on the microphone until it closes. */
type Turn = { typedOver: boolean; ended?: Promise<string> };

/** Each phrase gets a line, so a pause parts two tasks even where the phone adds no full stop. */
function withPhrase(text: string, phrase: string): string {
  return text.trim() === '' ? phrase : `${text.trimEnd()}\n${phrase}`;
}

/** The words of a ramble, spoken or typed. */
export function useTranscript() {
  const { speech } = useServices();
  const [text, setText] = useState('');
  const [listening, setListening] = useState(false);
  const [problem, setProblem] = useState<SpeechProblem | null>(null);
  const openTurn = useRef<Turn | null>(null);

  useFocusEffect(useCallback(() => () => speech.stop(), [speech]));

  function listen() {
    if (openTurn.current) return;
    const turn: Turn = { typedOver: false };
    openTurn.current = turn;
    setProblem(null);
    setListening(true);

    let heard = text;
    function show(words: string) {
      if (!turn.typedOver) setText(words);
    }
    turn.ended = new Promise((resolve) =>
      speech.start({
        partial: (words) => show(withPhrase(heard, words)),
        final(words) {
          heard = withPhrase(heard, words);
          show(heard);
        },
        error(trouble) {
          if (!turn.typedOver) setProblem(trouble);
        },
        end() {
          openTurn.current = null;
          setListening(false);
          resolve(heard);
        },
      }),
    );
  }

  /** Typing takes over from the microphone, whose last words would overwrite it. */
  function type(typed: string) {
    if (openTurn.current) openTurn.current.typedOver = true;
    speech.stop();
    setProblem(null);
    setText(typed);
  }

  /** Stops listening, and resolves to the text once the last words are in. */
  async function finish(): Promise<string> {
    const turn = openTurn.current;
    speech.stop();
    return turn?.ended && !turn.typedOver ? turn.ended : text;
  }

  return { text, listening, problem, listen, type, finish };
}

export type Transcript = ReturnType<typeof useTranscript>;

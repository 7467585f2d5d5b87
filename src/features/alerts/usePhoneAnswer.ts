import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

/**
 * Something that the user can change outside Soak, asked again on each return to the app.
 * There is no answer until the phone has given one. Memoise `question`.
 */
export function usePhoneAnswer<T>(question: () => Promise<T>) {
  const [answer, setAnswer] = useState<T>();
  const askAgain = useCallback(() => {
    question().then(setAnswer, () => undefined);
  }, [question]);

  useEffect(() => {
    askAgain();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') askAgain();
    });
    return () => subscription.remove();
  }, [askAgain]);

  return { answer, askAgain };
}

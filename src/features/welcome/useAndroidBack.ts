import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** Welcome is a single route, so Android's back would leave the app from any of its steps. */
export function useAndroidBack(canStepBack: boolean, stepBack: () => void): void {
  useEffect(() => {
    if (!canStepBack) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      stepBack();
      return true;
    });
    return () => subscription.remove();
  }, [canStepBack, stepBack]);
}

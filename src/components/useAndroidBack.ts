import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** Lets Android's back undo a step within a screen, where it would otherwise leave the screen. */
export function useAndroidBack(canStepBack: boolean, stepBack: () => void): void {
  const focused = useIsFocused();
  useEffect(() => {
    if (!canStepBack || !focused) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      stepBack();
      return true;
    });
    return () => subscription.remove();
  }, [canStepBack, focused, stepBack]);
}

import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler } from 'react-native';

/** Lets Android's back undo a step within a screen, where it would otherwise leave the screen. */
export function useAndroidBack(canStepBack: boolean, stepBack: () => void): void {
  useFocusEffect(
    useCallback(() => {
      if (!canStepBack) return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        stepBack();
        return true;
      });
      return () => subscription.remove();
    }, [canStepBack, stepBack]),
  );
}

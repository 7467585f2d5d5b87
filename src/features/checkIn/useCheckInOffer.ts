import { useNavigation } from '@react-navigation/native';
import { addListener, removeListener } from '@reduxjs/toolkit';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'react-redux';
import { cameToFront } from '../../store/events';
import type { State } from '../../store/store';
import { selectIsFocusing } from '../focus/selectors';
import { selectIsCheckInWanted } from './selectors';

/** Offers Check-in as the app opens or, if it opens on another screen, once that has closed. */
export function useCheckInOffer(): void {
  const navigation = useNavigation();
  const store = useStore<State>();

  useEffect(() => {
    let owed = true;
    function offer() {
      const state = store.getState();
      if (!owed || !navigation.isFocused() || selectIsFocusing(state)) return;
      owed = false;
      if (selectIsCheckInWanted(state)) navigation.navigate('CheckIn');
    }
    const stopWatchingFocus = navigation.addListener('focus', offer);

    // iOS also comes to the front after Control Centre or a system question, which is not an open.
    let wasAway = false;
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') wasAway = true;
    });
    const onReturn = {
      actionCreator: cameToFront,
      effect() {
        owed ||= wasAway;
        wasAway = false;
        offer();
      },
    };

    offer();
    store.dispatch(addListener(onReturn));
    return () => {
      store.dispatch(removeListener(onReturn));
      subscription.remove();
      stopWatchingFocus();
    };
  }, [navigation, store]);
}

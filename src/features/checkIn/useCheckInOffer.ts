import { useNavigation } from '@react-navigation/native';
import { addListener, removeListener } from '@reduxjs/toolkit';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'react-redux';
import { cameToFront } from '../../store/events';
import type { State } from '../../store/store';
import { selectCurrentSession } from '../focus/selectors';
import { selectIsCheckInWanted } from './selectors';

/** Offers Check-in only as the app opens. If it opens on something else, the offer waits for next time. */
export function useCheckInOffer(): void {
  const navigation = useNavigation();
  const store = useStore<State>();

  useEffect(() => {
    function offer() {
      const state = store.getState();
      const isBusy = !navigation.isFocused() || selectCurrentSession(state) !== undefined;
      if (selectIsCheckInWanted(state) && !isBusy) navigation.navigate('CheckIn');
    }

    // iOS also comes to the front after Control Centre or a system question, which is not an open.
    let wasAway = false;
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') wasAway = true;
    });
    const onReturn = {
      actionCreator: cameToFront,
      effect() {
        if (wasAway) offer();
        wasAway = false;
      },
    };

    offer();
    store.dispatch(addListener(onReturn));
    return () => {
      store.dispatch(removeListener(onReturn));
      subscription.remove();
    };
  }, [navigation, store]);
}

import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAppDispatch } from '../../store/hooks';
import { skipCheckIn } from './commands';

/** Leaving without an answer, by Skip or by Android's back, holds for the day. */
export function useSkipOnLeave(isFirstAnswer: boolean): void {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();

  useEffect(
    () =>
      navigation.addListener('beforeRemove', ({ data }) => {
        // A tapped alert can navigate past Check-in before the user has seen it.
        if (!isFirstAnswer || data.action.type === 'NAVIGATE') return;
        // If this is not saved, the only cost is that Check-in is offered again.
        dispatch(skipCheckIn()).catch(() => undefined);
      }),
    [navigation, dispatch, isFirstAnswer],
  );
}

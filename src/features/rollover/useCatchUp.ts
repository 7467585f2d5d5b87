import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../services/services';
import { useAppDispatch } from '../../store/hooks';
import { MINUTE_MS } from '../../utils/times';
import { catchUp, comeToFront } from './catchUp';

/** Catches up as each minute begins, which covers the day's boundary, and on return to the app. */
export function useCatchUp(): void {
  const dispatch = useAppDispatch();
  const { clock } = useServices();

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function waitForNextMinute() {
      clearTimeout(timer);
      timer = setTimeout(onMinute, MINUTE_MS - (clock.now() % MINUTE_MS));
    }
    function onMinute() {
      void dispatch(catchUp());
      waitForNextMinute();
    }

    waitForNextMinute();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      void dispatch(comeToFront());
      waitForNextMinute();
    });
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [dispatch, clock]);
}

import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useStore } from 'react-redux';
import type { State } from '../../../store/store';
import type { TabRoutes } from '../../../types/routes';
import { useBoard } from '../board';
import { useDragControls } from '../drag/DragProvider';
import { selectMinute } from '../selectors';

/** Minutes shown above the current hour, for whatever is just ending. */
const LEAD_IN = 30;

export function useScrollToCurrentHour() {
  const store = useStore<State>();
  const { minuteHeight } = useBoard();
  const { scrollRef } = useDragControls();
  return useCallback(() => {
    const hourStart = Math.floor(selectMinute(store.getState()) / 60) * 60;
    const y = Math.max(hourStart - LEAD_IN, 0) * minuteHeight;
    scrollRef.current?.scrollTo({ y, animated: false });
  }, [store, minuteHeight, scrollRef]);
}

/** Shows the current hour whenever the tab is opened. Call the result once the hours have a size. */
export function useOpenAtCurrentHour() {
  const navigation = useNavigation<BottomTabNavigationProp<TabRoutes>>();
  const scrollToCurrentHour = useScrollToCurrentHour();
  const [laidOut, setLaidOut] = useState(false);

  useEffect(() => {
    if (!laidOut) return;
    scrollToCurrentHour();
    // A tab that is still hidden cannot scroll, and it is shown by the next frame.
    return navigation.addListener('tabPress', () => requestAnimationFrame(scrollToCurrentHour));
  }, [laidOut, navigation, scrollToCurrentHour]);

  return () => setLaidOut(true);
}

import { useMemo, useRef } from 'react';
import type { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import type { ZoneName, Zones } from './targets';

/** Keeps the views that take a drop, and tells the UI thread where they are. */
export function useZones() {
  const views = useRef(new Map<ZoneName, View | null>());
  const rects = useSharedValue<Zones>({});

  return useMemo(
    () => ({
      rects,
      register(name: ZoneName, view: View | null) {
        views.current.set(name, view);
      },
      measure(leftOut?: ZoneName) {
        let measured: Zones = {};
        views.current.forEach((view, name) => {
          if (name === leftOut) return;
          view?.measure((_left, _top, width, height, x, y) => {
            measured = { ...measured, [name]: { x, y, width, height } };
            rects.set(measured);
          });
        });
      },
    }),
    [rects],
  );
}

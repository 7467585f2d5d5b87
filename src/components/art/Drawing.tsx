import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

type DrawingProps = { width: number; height: number; viewBox: string; children: ReactNode };

/** A decoration: screen readers skip it, so the words beside it must carry its meaning. */
export function Drawing({ width, height, viewBox, children }: DrawingProps) {
  return (
    <View aria-hidden>
      <Svg width={width} height={height} viewBox={viewBox}>
        {children}
      </Svg>
    </View>
  );
}

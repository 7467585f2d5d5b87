import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';
import { STAGE } from './stage';

type StageSvgProps = { children: ReactNode };

/** One sheet of the drawing, laid over the whole stage. */
export function StageSvg({ children }: StageSvgProps) {
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${STAGE.width} ${STAGE.height}`}
      preserveAspectRatio="xMidYMid slice"
      style={StyleSheet.absoluteFill}
    >
      {children}
    </Svg>
  );
}

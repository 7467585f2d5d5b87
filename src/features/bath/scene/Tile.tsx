import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import Svg from 'react-native-svg';
import { percent, STAGE } from './stage';

type TileProps = Pick<ComponentProps<typeof Animated.View>, 'style' | 'testID'> & {
  x: number;
  y: number;
  side: number;
  children: ReactNode;
};

/** A square of the stage that can move by itself. Its children draw around its centre. */
export function Tile({ x, y, side, style, testID, children }: TileProps) {
  const square = {
    left: percent(x - side / 2, STAGE.width),
    top: percent(y - side / 2, STAGE.height),
    width: percent(side, STAGE.width),
    height: percent(side, STAGE.height),
  };
  return (
    <Animated.View testID={testID} style={[styles.tile, square, style]}>
      <Svg width="100%" height="100%" viewBox={`${-side / 2} ${-side / 2} ${side} ${side}`}>
        {children}
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  tile: { position: 'absolute' },
});

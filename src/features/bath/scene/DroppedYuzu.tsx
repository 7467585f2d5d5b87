import { useEffect, useState } from 'react';
import {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { Ellipse } from 'react-native-svg';
import { useAppearance } from '../../../components/appearance';
import { Yuzu } from '../../../components/art/Yuzu';
import type { Spot } from './spots';
import { FALL_MS, FOAM, percent, SETTLE_MS } from './stage';
import { Tile } from './Tile';

const SIDE = 40;

/** It goes a little past its spot, and bobs back. */
function fall() {
  return withSequence(
    withTiming(1.03, { duration: FALL_MS, easing: Easing.quad }),
    withTiming(1, { duration: SETTLE_MS }),
  );
}

/** The fade stands in for motion, so the phone's reduced motion must not skip it. */
function fade() {
  return withTiming(1, { duration: FALL_MS, reduceMotion: ReduceMotion.Never });
}

type DroppedYuzuProps = { spot: Spot; isNew: boolean };

export function DroppedYuzu({ spot: { place, x, y, tilt, scale }, isNew }: DroppedYuzuProps) {
  const { reducedMotion } = useAppearance();
  // Chosen once, so that changing the setting later does not replay the entrance.
  const [falls] = useState(!reducedMotion);
  const arrived = useSharedValue(isNew ? 0 : 1);

  useEffect(() => {
    if (isNew) arrived.set(falls ? fall() : fade());
  }, [arrived, falls, isNew]);

  const fading = useAnimatedStyle(() => ({ opacity: arrived.get() }));
  const falling = useAnimatedStyle(() => {
    const heightLeft = (1 - arrived.get()) * (y + SIDE / 4);
    return { transform: [{ translateY: percent(-heightLeft, SIDE) }] };
  });
  const entrance = falls
    ? { style: falling, testID: 'yuzu-falling' }
    : { style: fading, testID: 'yuzu-fading' };

  return (
    <>
      {place !== 'head' && (
        <Tile x={x} y={y} side={SIDE} style={fading}>
          <Ellipse cy={7 * scale} rx={15 * scale} ry={4 * scale} fill={FOAM} opacity={0.75} />
        </Tile>
      )}
      <Tile
        x={x}
        y={y}
        side={SIDE}
        style={entrance.style}
        testID={isNew ? entrance.testID : undefined}
      >
        <Yuzu tilt={tilt} scale={scale} />
      </Tile>
    </>
  );
}

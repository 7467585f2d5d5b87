import { useEffect } from 'react';
import {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { Path } from 'react-native-svg';
import type { Spot } from './spots';
import { FALL_MS, SETTLE_MS } from './stage';
import { Tile } from './Tile';

const SPREAD = { duration: SETTLE_MS, easing: Easing.out(Easing.quad) };
const AROUND_MISO = { x: 160, y: 132, rx: 96, ry: 17 };

type RippleProps = { spot: Spot };

/** Spreads once, from where a yuzu lands, or from Miso when it lands on Miso's head. */
export function Ripple({ spot }: RippleProps) {
  const aroundYuzu = { x: spot.x, y: spot.y + 5, rx: 28 * spot.scale, ry: 7 * spot.scale };
  const { x, y, rx, ry } = spot.place === 'head' ? AROUND_MISO : aroundYuzu;
  const spread = useSharedValue(0);

  useEffect(() => {
    spread.set(withDelay(FALL_MS, withTiming(1, SPREAD)));
  }, [spread]);

  const spreading = useAnimatedStyle(() => ({
    opacity: interpolate(spread.get(), [0, 0.1, 0.7, 1], [0, 1, 0.8, 0]),
    transform: [{ scale: interpolate(spread.get(), [0, 1], [0.6, 1]) }],
  }));

  return (
    <Tile x={x} y={y} side={2 * (rx + 1)} style={spreading}>
      {/* The ring is open at the back, where it passes behind whatever made it. */}
      <Path
        d={`M${-0.8 * rx} ${-0.6 * ry}a${rx} ${ry} 0 1 0 ${1.6 * rx} 0`}
        fill="none"
        stroke="#ffffff"
        strokeWidth={1.8}
        strokeLinecap="round"
      />
    </Tile>
  );
}

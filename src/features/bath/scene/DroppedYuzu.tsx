import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Ellipse } from 'react-native-svg';
import { useAppearance } from '../../../components/appearance';
import { Yuzu } from '../../../components/art/Yuzu';
import type { Spot } from './spots';
import { FALL_MS, FOAM, percent, SETTLE_MS, STAGE } from './stage';

/** The side of the square that holds a yuzu and its widest ripple. */
const BOX = 60;
const DIP = 4;

// The fade is what stands in for motion, so the phone's setting must not skip it.
const ARRIVE = { duration: FALL_MS, easing: Easing.quad, reduceMotion: ReduceMotion.Never };
const SETTLE = { duration: SETTLE_MS, easing: Easing.out(Easing.quad) };

type DroppedYuzuProps = { spot: Spot; isNew: boolean };

export function DroppedYuzu({ spot, isNew }: DroppedYuzuProps) {
  const { reducedMotion } = useAppearance();
  // Chosen once, so that changing the setting later does not replay the entrance.
  const [falls] = useState(!reducedMotion);
  const arrived = useSharedValue(isNew ? 0 : 1);
  const settled = useSharedValue(isNew && falls ? 0 : 1);

  useEffect(() => {
    if (!isNew) return;
    arrived.set(withTiming(1, ARRIVE));
    settled.set(withDelay(FALL_MS, withTiming(1, SETTLE)));
  }, [arrived, isNew, settled]);

  const side = BOX * spot.scale;
  const fallHeight = spot.y + side / 2;
  const box = {
    left: percent(spot.x - side / 2, STAGE.width),
    top: percent(spot.y - side / 2, STAGE.height),
    width: percent(side, STAGE.width),
    height: percent(side, STAGE.height),
  };

  const entrance = useAnimatedStyle(() => {
    if (!falls) return { opacity: arrived.get() };
    const above = (1 - arrived.get()) * fallHeight;
    const dip = interpolate(settled.get(), [0, 0.4, 1], [0, DIP, 0]);
    return { transform: [{ translateY: percent(dip - above, side) }] };
  });
  const foam = useAnimatedStyle(() => ({ opacity: arrived.get() }));
  const ripple = useAnimatedStyle(() => ({
    opacity: interpolate(settled.get(), [0, 0.1, 0.7, 1], [0, 1, 0.8, 0]),
    transform: [{ scale: interpolate(settled.get(), [0, 1], [0.5, 1]) }],
  }));

  const floats = spot.place !== 'head';
  const entranceId = falls ? 'yuzu-falling' : 'yuzu-fading';
  return (
    <View style={[styles.box, box]}>
      {floats && (
        <Animated.View style={[StyleSheet.absoluteFill, foam]}>
          <BoxSvg>
            <Ellipse cy={7} rx={15} ry={4} fill={FOAM} opacity={0.75} />
          </BoxSvg>
        </Animated.View>
      )}
      {floats && (
        <Animated.View style={[StyleSheet.absoluteFill, ripple]}>
          <BoxSvg>
            <Ellipse cy={7} rx={27} ry={6} fill="none" stroke="#ffffff" strokeWidth={1.6} />
          </BoxSvg>
        </Animated.View>
      )}
      <Animated.View
        testID={isNew ? entranceId : undefined}
        style={[StyleSheet.absoluteFill, entrance]}
      >
        <BoxSvg>
          <Yuzu tilt={spot.tilt} />
        </BoxSvg>
      </Animated.View>
    </View>
  );
}

function BoxSvg({ children }: { children: ReactNode }) {
  return (
    <Svg width="100%" height="100%" viewBox={`${-BOX / 2} ${-BOX / 2} ${BOX} ${BOX}`}>
      {children}
    </Svg>
  );
}

const styles = StyleSheet.create({
  box: { position: 'absolute' },
});

import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { Path } from 'react-native-svg';
import { useAppearance } from '../../../components/appearance';
import { Miso, type Eyes } from '../../../components/art/Miso';
import { misoColours } from '../../../components/art/misoColours';
import type { Depth } from '../depth';
import { FALL_MS, percent, SETTLE_MS, STAGE } from './stage';
import { StageSvg } from './StageSvg';

const POSES: Record<Depth, { sink: number; eyes: Eyes }> = {
  0: { sink: 0, eyes: 'open' },
  1: { sink: 8, eyes: 'calm' },
  2: { sink: 16, eyes: 'calm' },
  3: { sink: 24, eyes: 'glad' },
  4: { sink: 32, eyes: 'glad' },
};

/** Miso is cut off here, where the near water covers the cut. */
const UNDERWATER_Y = 140;

type BathingMisoProps = {
  depth: Depth;
  /** Whatever rides on Miso and sinks too. */
  children: ReactNode;
};

export function BathingMiso({ depth, children }: BathingMisoProps) {
  const { reducedMotion } = useAppearance();
  const { sink, eyes } = POSES[depth];
  const offset = useSharedValue(sink);

  useEffect(() => {
    offset.set(
      reducedMotion ? sink : withDelay(FALL_MS, withTiming(sink, { duration: SETTLE_MS })),
    );
  }, [offset, reducedMotion, sink]);

  const sunk = useAnimatedStyle(() => ({
    transform: [{ translateY: percent(offset.get(), STAGE.height) }],
  }));

  return (
    <View style={styles.aboveWater}>
      <Animated.View style={[styles.miso, sunk]}>
        <StageSvg>
          <Miso eyes={eyes}>
            <Path
              d="M108 175c-8-40 0-75 30-91 4-22 18-37 42-38 16-1 34 3 47 8 11 4 15 12 15 23 0 15-7 24-21 26-8 1-14 2-17 6 4 19 6 41 4 66Z"
              fill={misoColours.fur}
            />
            <Path
              d="M204 109c1.5-2 4-3.6 7-4.4-13 2-27 0-37-6 6 11 18 17 31.4 18Z"
              fill={misoColours.shade}
            />
            <Path
              d="M131 104l-4 6M139 106l-4 6M152 80l-3 5"
              stroke={misoColours.shade}
              strokeWidth={2}
              strokeLinecap="round"
            />
          </Miso>
        </StageSvg>
        {children}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  aboveWater: { height: percent(UNDERWATER_Y, STAGE.height), overflow: 'hidden' },
  miso: { height: percent(STAGE.height, UNDERWATER_Y) },
});

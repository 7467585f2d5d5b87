import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { Path } from 'react-native-svg';
import { useAppearance } from '../../../components/appearance';
import { percent, STAGE } from './stage';
import { StageSvg } from './StageSvg';

const DRIFT = { duration: 2800, easing: Easing.inOut(Easing.sin) };
const RISE = 7;

export function Steam() {
  const { dark, reducedMotion } = useAppearance();
  const drifting = useIsFocused() && !reducedMotion;
  const drift = useSharedValue(0);

  useEffect(() => {
    if (!drifting) return;
    drift.set(0);
    drift.set(withRepeat(withTiming(1, DRIFT), -1, true));
    return () => cancelAnimation(drift);
  }, [drift, drifting]);

  const drifted = useAnimatedStyle(() => ({
    opacity: 1 - drift.get() / 2,
    transform: [{ translateY: percent(-RISE * drift.get(), STAGE.height) }],
  }));

  return (
    <Animated.View style={[StyleSheet.absoluteFill, drifted]}>
      <StageSvg>
        <Path
          d="M76 98c-10-12 10-18 0-32M98 84c-9-11 9-17 0-30M272 96c-9-11 9-16 0-28"
          fill="none"
          stroke={dark ? '#d9f5e8' : '#ffffff'}
          strokeOpacity={dark ? 0.26 : 0.95}
          strokeWidth={5}
          strokeLinecap="round"
        />
      </StageSvg>
    </Animated.View>
  );
}

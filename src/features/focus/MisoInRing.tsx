import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useColours } from '../../components/appearance';
import type { FocusSession } from '../../types/focusSession';
import type { Instant } from '../../types/time';
import { BathScene } from '../bath/BathScene';
import { secondsLeft } from './timer';
import { useTimerReading } from './useTimerReading';

const SIZE = { min: 110, max: 420 };
const SIDE_MARGIN = 36;

const CIRCLE = { cx: 50, cy: 50, r: 48.9, strokeWidth: 2.2, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * CIRCLE.r;

type Props = { session: FocusSession };

/** It takes the height that the words and buttons leave. */
export function MisoInRing({ session }: Props) {
  const maxHeight = Math.min(SIZE.max, useWindowDimensions().width - 2 * SIDE_MARGIN);
  return (
    <View aria-hidden style={[styles.room, { maxHeight }]}>
      <View style={styles.square}>
        <Ring session={session} />
        <View style={styles.porthole}>
          <BathScene fruitCount={1} framing="portrait" />
        </View>
      </View>
    </View>
  );
}

function degreesLeft(session: FocusSession, now: Instant): number {
  return Math.ceil((360 * secondsLeft(session, now)) / (session.plannedMin * 60));
}

function Ring({ session }: Props) {
  const colours = useColours();
  const arc = (useTimerReading(session, degreesLeft) / 360) * CIRCUMFERENCE;
  return (
    <Svg width="100%" height="100%" viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
      <Circle {...CIRCLE} stroke={colours.outline} strokeOpacity={0.25} />
      <Circle
        {...CIRCLE}
        stroke={colours.accent}
        strokeDasharray={[arc, CIRCUMFERENCE]}
        transform="rotate(-90 50 50)"
      />
    </Svg>
  );
}

const styles = StyleSheet.create({
  room: { alignItems: 'center', flexGrow: 1, height: SIZE.min },
  square: {
    alignItems: 'center',
    aspectRatio: 1,
    height: '100%',
    justifyContent: 'center',
    position: 'absolute',
  },
  porthole: { borderRadius: SIZE.max / 2, overflow: 'hidden', width: '90%' },
});

import { BlurTargetView, BlurView } from 'expo-blur';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../../components/appearance';
import { Backdrop } from '../bath/scene/Backdrop';
import { StageSvg } from '../bath/scene/StageSvg';

export function BlurredHills() {
  const { colours, dark } = useAppearance();
  const hills = useRef<View>(null);
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <BlurTargetView ref={hills} style={StyleSheet.absoluteFill}>
        <StageSvg>
          <Backdrop />
        </StageSvg>
      </BlurTargetView>
      <BlurView
        blurTarget={hills}
        blurMethod="dimezisBlurViewSdk31Plus"
        intensity={50}
        tint={dark ? 'dark' : 'light'}
        style={StyleSheet.absoluteFill}
      />
      <View style={[styles.veil, { backgroundColor: colours.page }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the words readable however a phone tints its blur.
  veil: { flex: 1, opacity: 0.5 },
});

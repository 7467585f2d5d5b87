import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { metrics } from '../theme';
import { themedStyles, useAppearance } from './appearance';
import { column, useBottomClearance } from './column';
import { NoticeBar } from './NoticeBar';
import { RoundButton } from './RoundButton';
import { useMeantTap } from './taps';
import { Text } from './Text';
import { useClose } from './useClose';
import { useIsTextLarge } from './useIsTextLarge';

const RISE = 120;
const PULL_TO_CLOSE = 80;

type Props = { title: string; above?: string; footer?: ReactNode; children: ReactNode };

/** The frame of a screen that rises over another. It is a route, so Android's back closes it. */
export function Sheet({ title, above, footer, children }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const close = useClose();
  const scrimTap = useMeantTap(close);
  const { top } = useSafeAreaInsets();
  const clearance = useBottomClearance();
  // Large words would leave no room under a pinned header.
  const wordsScroll = useIsTextLarge();
  const { reducedMotion } = useAppearance();

  const drop = useSharedValue(reducedMotion ? 0 : RISE);
  const dropStyle = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }));
  useEffect(
    () => drop.set(withTiming(0, { duration: 240, easing: Easing.out(Easing.cubic) })),
    [drop],
  );

  const pull = Gesture.Pan()
    .activeOffsetY(10)
    .onUpdate(({ translationY }) => drop.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > PULL_TO_CLOSE) scheduleOnRN(close);
      drop.set(reducedMotion ? 0 : withTiming(0));
    });

  const words = (
    <View style={styles.words}>
      {above ? <Text variant="detail">{above}</Text> : null}
      <Text variant="heading" numberOfLines={3}>
        {title}
      </Text>
    </View>
  );

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={metrics.gap - clearance}
      style={styles.scrim}
    >
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        {...scrimTap}
        style={StyleSheet.absoluteFill}
      />
      <View
        accessibilityViewIsModal
        onAccessibilityEscape={close}
        style={[styles.room, { paddingTop: top + metrics.gap }]}
      >
        <NoticeBar lines={2} />
        <Animated.View style={[styles.panel, { paddingBottom: clearance }, dropStyle]}>
          <GestureDetector gesture={pull}>
            <View style={styles.header}>
              {!wordsScroll && words}
              <RoundButton icon="close" label={t('common.close')} onPress={close} />
            </View>
          </GestureDetector>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={styles.body}
          >
            {wordsScroll && words}
            {children}
          </ScrollView>
          {footer && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((colours) => ({
  scrim: { backgroundColor: colours.scrim, flex: 1, overflow: 'hidden' },
  room: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    ...column,
    backgroundColor: colours.page,
    borderColor: colours.edge,
    borderTopLeftRadius: 28,
    borderTopRightRadius: 28,
    borderWidth: 1,
    borderBottomWidth: 0,
    flexShrink: 1,
    paddingHorizontal: 0,
  },
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: metrics.gap,
    justifyContent: 'flex-end',
    padding: metrics.margin,
    paddingBottom: metrics.gap,
  },
  words: { flexGrow: 1, flexShrink: 1 },
  body: { gap: metrics.gap, paddingHorizontal: metrics.margin },
  footer: { gap: 4, paddingHorizontal: metrics.margin, paddingTop: metrics.gap },
}));

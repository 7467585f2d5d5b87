import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { themedStyles, useAppearance } from '../components/appearance';
import { Icon, type IconName } from '../components/Icon';
import { pickStyles } from '../components/pickStyles';
import { RoundButton } from '../components/RoundButton';
import { Tappable } from '../components/Tappable';
import { Text } from '../components/Text';
import type { TabRoutes } from '../types/routes';

const ICONS: Record<keyof TabRoutes, IconName> = {
  Today: 'sun',
  Basket: 'basket',
  Calendar: 'calendar',
  More: 'layers',
};

const FROSTED = Platform.OS === 'ios';

export function FloatingTabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { dark } = useAppearance();
  const reportHeight = use(BottomTabBarHeightCallbackContext);

  const tabs = state.routes.map((route, index) => {
    const name = route.name as keyof TabRoutes;
    const current = index === state.index;
    const colour = current ? 'text' : 'soft';

    function open() {
      navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
      navigation.navigate(name);
    }

    return (
      <Tappable
        key={route.key}
        role="tab"
        accessibilityHint={t('tabs.position', { number: index + 1, total: state.routes.length })}
        aria-selected={current}
        label={t(`tabs.${name}`)}
        accessibilityShowsLargeContentViewer
        accessibilityLargeContentTitle={t(`tabs.${name}`)}
        onPress={open}
        style={styles.tab}
      >
        <Icon name={ICONS[name]} colour={colour} size={22} />
        <Text
          variant={current ? 'tag' : 'detail'}
          colour={colour}
          maxFontSizeMultiplier={1.1}
          style={styles.name}
        >
          {t(`tabs.${name}`)}
        </Text>
        <View style={pickStyles(styles, 'marker', { current })} />
      </Tappable>
    );
  });

  return (
    <View
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
      style={[styles.dock, { paddingBottom: Math.max(insets.bottom, 8) + 4 }]}
    >
      <View style={styles.floor} />
      <View style={styles.pill}>
        <View style={pickStyles(styles, 'backing', { outlined: dark })}>
          {FROSTED && (
            <BlurView
              tint={dark ? 'dark' : 'light'}
              intensity={70}
              style={StyleSheet.absoluteFill}
            />
          )}
        </View>
        {tabs.slice(0, 2)}
        <View style={styles.raised}>
          <RoundButton
            kind="main"
            icon="plus"
            label={t('tabs.add')}
            onPress={() => navigation.navigate('QuickAdd')}
          />
        </View>
        {tabs.slice(2)}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  dock: {
    alignItems: 'center',
    bottom: 0,
    left: 0,
    paddingHorizontal: 16,
    pointerEvents: 'box-none',
    position: 'absolute',
    right: 0,
  },
  // Rows slide under the bar, and do not come out again beneath it.
  floor: { ...StyleSheet.absoluteFill, backgroundColor: colours.page, top: 34 },
  pill: {
    alignItems: 'center',
    borderRadius: 32,
    boxShadow: '0 10px 28px #00000024',
    flexDirection: 'row',
    maxWidth: 440,
    minHeight: 66,
    paddingHorizontal: 6,
    width: '100%',
  },
  backing: {
    ...StyleSheet.absoluteFill,
    backgroundColor: FROSTED ? `${colours.card}b8` : colours.card,
    borderColor: colours.edge,
    borderRadius: 32,
    borderWidth: 1,
    overflow: 'hidden',
  },
  // In the dark a shadow cannot part the bar from the cards under it.
  outlined: { borderColor: `${colours.outline}80` },
  tab: { alignItems: 'center', flex: 1, gap: 2, paddingTop: 8 },
  name: { fontSize: 12 },
  marker: { borderRadius: 2, height: 3, width: 16 },
  current: { backgroundColor: colours.accent },
  raised: { marginHorizontal: 4, marginTop: -20 },
}));

import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { metrics, schemes } from '../theme';
import { AppearanceContext, useAppearance } from './appearance';
import { Button } from './Button';
import { column, useIsInTabs } from './column';
import { useNotice, useNotify } from './notices';
import { RoundButton } from './RoundButton';
import { Text } from './Text';

/** What a list leaves free at its end, so that a notice does not cover its last row. */
export const ROOM_FOR_NOTICE = 80;

type Props = { lines?: number; style?: StyleProp<ViewStyle> };

/** Every frame has one, since iOS draws a modal over anything at the root. The one in front shows. */
export function NoticeBar({ lines, style }: Props) {
  const { t } = useTranslation();
  const appearance = useAppearance();
  const focused = useIsFocused();
  const notify = useNotify();
  const notice = useNotice();
  // A notice follows the user from tab to tab, but not into a form or a sheet.
  const [fromBeforeThisScreen] = useState(useIsInTabs() ? null : notice);
  if (!focused || !notice || notice === fromBeforeThisScreen) return null;
  const { message, action } = notice;

  function act() {
    notify(null);
    action?.run();
  }

  return (
    <AppearanceContext value={{ ...appearance, colours: schemes.dark, dark: true }}>
      <View style={[styles.frame, style]}>
        <View style={styles.bar}>
          <Text
            variant="chip"
            numberOfLines={lines}
            maxFontSizeMultiplier={1.5}
            style={styles.message}
          >
            {message}
          </Text>
          {action && <Button kind="link" label={action.label} onPress={act} />}
          <RoundButton
            kind="bare"
            icon="close"
            label={t('common.dismiss')}
            onPress={() => notify(null)}
          />
        </View>
      </View>
    </AppearanceContext>
  );
}

const styles = StyleSheet.create({
  frame: { ...column, marginBottom: 8 },
  bar: {
    alignItems: 'center',
    backgroundColor: schemes.dark.edge,
    borderRadius: metrics.cardRadius,
    boxShadow: '0 6px 20px #00000040',
    flexDirection: 'row',
    paddingLeft: 16,
    paddingRight: 4,
  },
  message: { flex: 1, marginRight: metrics.gap, marginVertical: 14 },
});

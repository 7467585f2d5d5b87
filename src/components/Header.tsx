import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { metrics } from '../theme';
import { RoundButton } from './RoundButton';
import { Text } from './Text';
import { useClose } from './useClose';

// A header is pinned, so it has to leave room for the list under it.
const LARGEST_TEXT = 1.5;

type TabHeaderProps = { title: string; above?: string; below?: string; action?: ReactNode };

export function TabHeader({ title, above, below, action }: TabHeaderProps) {
  return (
    <View style={styles.header}>
      <View style={styles.words}>
        {above ? (
          <Text variant="detail" maxFontSizeMultiplier={LARGEST_TEXT}>
            {above}
          </Text>
        ) : null}
        <Text variant="title" maxFontSizeMultiplier={LARGEST_TEXT}>
          {title}
        </Text>
        {below ? (
          <Text variant="detail" maxFontSizeMultiplier={LARGEST_TEXT}>
            {below}
          </Text>
        ) : null}
      </View>
      {action}
    </View>
  );
}

type PageHeaderProps = { title: string; leave: 'back' | 'close'; action?: ReactNode };

export function PageHeader({ title, leave, action }: PageHeaderProps) {
  const { t } = useTranslation();
  const close = useClose();
  return (
    <View style={styles.header}>
      <RoundButton
        icon={leave === 'back' ? 'chevronLeft' : 'close'}
        label={t(`common.${leave}`)}
        onPress={close}
      />
      <Text variant="heading" style={styles.words}>
        {title}
      </Text>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: metrics.gap,
    minHeight: metrics.target,
  },
  words: { flex: 1 },
});

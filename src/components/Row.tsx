import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { metrics } from '../theme';
import { joinDetails } from '../utils/formats';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { useIsTextLarge } from './useIsTextLarge';

type Props = AccessibilityProps & {
  title: string;
  detail?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Makes the whole row one control, so `leading` and `trailing` must not be controls too. */
  onPress?: () => void;
  disabled?: boolean;
};

/** A line of a card: a title, a second line, and something on either side. */
export function Row({
  title,
  detail,
  leading,
  trailing,
  onPress,
  disabled,
  ...accessibility
}: Props) {
  const stacked = useIsTextLarge();
  const content = (
    <>
      {leading}
      <View style={styles.words}>
        <Text variant="row">{title}</Text>
        {detail ? <Text variant="detail">{detail}</Text> : null}
        {stacked && <View style={styles.below}>{trailing}</View>}
      </View>
      {!stacked && trailing}
    </>
  );
  return onPress ? (
    <Tappable
      label={title}
      disabled={disabled}
      onPress={onPress}
      style={styles.row}
      {...accessibility}
      aria-valuetext={joinDetails(detail, accessibility['aria-valuetext'])}
    >
      {content}
    </Tappable>
  ) : (
    <View style={styles.row} {...accessibility}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: metrics.gap,
    minHeight: 56,
    paddingHorizontal: 16,
    paddingVertical: 9,
  },
  words: { flex: 1 },
  below: { alignItems: 'flex-start' },
});

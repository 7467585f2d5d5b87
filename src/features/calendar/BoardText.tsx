import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type TextStyle } from 'react-native';
import { Text } from '../../components/Text';
import type { Colour } from '../../theme';
import { useBoard } from './board';

export const LINE_HEIGHT = { usual: 16, small: 13 };

type Props = {
  strong?: boolean;
  /** For the week's columns, and other narrow places. */
  small?: boolean;
  colour?: Colour;
  /** 0 is as many as it takes. */
  lines?: number;
  style?: StyleProp<TextStyle>;
  children: ReactNode;
};

/** Text that grows with the phone's text size only as far as the calendar's rows do. */
export function BoardText({ strong, small, lines = 1, style, ...rest }: Props) {
  return (
    <Text
      variant={strong ? 'tag' : 'detail'}
      numberOfLines={lines}
      maxFontSizeMultiplier={useBoard().textScale}
      style={[strong ? styles.strong : styles.plain, small && styles.small, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  strong: { lineHeight: LINE_HEIGHT.usual },
  plain: { fontSize: 12, lineHeight: LINE_HEIGHT.usual },
  small: { fontSize: 11, letterSpacing: -0.3, lineHeight: LINE_HEIGHT.small },
});

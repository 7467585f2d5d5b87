import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

const NARROWEST = 150;

type Props = { children: ReactNode; gap?: number };

/** Two equal columns, or one when the phone is narrow or the text is large. */
export function SideBySide({ children, gap = 8 }: Props) {
  const { fontScale, width } = useWindowDimensions();
  const flexBasis = width / 2 - 24 < NARROWEST * fontScale ? '100%' : '40%';
  return (
    <View style={[styles.row, { gap }]}>
      {Children.map(
        children,
        (child) => child && <View style={{ flexBasis, flexGrow: 1 }}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap' },
});

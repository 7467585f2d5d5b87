import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from './appearance';
import { Icon, type IconName } from './Icon';
import { pickStyles } from './pickStyles';
import { Tappable } from './Tappable';
import { Text } from './Text';

type Props = { icon: IconName; label: string; tone?: 'accent' | 'warm'; onPress: () => void };

/** One of a strip of actions that share a row equally. */
export function ActionTile({ icon, label, tone = 'accent', onPress }: Props) {
  const styles = useStyles();
  return (
    <Tappable label={label} onPress={onPress} style={pickStyles(styles, 'tile', tone)}>
      <Icon name={icon} colour={tone} />
      <Text variant="tag" colour={tone} centred maxFontSizeMultiplier={1.3} style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

export function ActionStrip({ children }: { children: ReactNode }) {
  return <View style={useStyles().strip}>{children}</View>;
}

const useStyles = themedStyles((colours) => ({
  strip: { borderRadius: 20, flexDirection: 'row', gap: 2, minHeight: 60, overflow: 'hidden' },
  tile: { alignItems: 'center', flex: 1, gap: 3, padding: 4 },
  accent: { backgroundColor: colours.wash },
  warm: { backgroundColor: colours.warmWash },
  label: { fontSize: 11, lineHeight: 13 },
}));

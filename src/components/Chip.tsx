import type { ReactNode } from 'react';
import { useWindowDimensions, View, type StyleProp, type ViewStyle } from 'react-native';
import { themedStyles } from './appearance';
import { Icon, type IconName } from './Icon';
import { pickStyles } from './pickStyles';
import { Tappable } from './Tappable';
import { Text } from './Text';

type Props = {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** Given, the chip is a choice and is ticked when chosen. Left out, it is a button. */
  selected?: boolean;
  /** Whether other chips beside it can be chosen too. */
  multiple?: boolean;
  /** For a screen reader, where the label alone would not say what the chip is for. */
  spokenLabel?: string;
  style?: StyleProp<ViewStyle>;
};

export function Chip({
  label,
  onPress,
  icon,
  selected,
  multiple,
  spokenLabel = label,
  style,
}: Props) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const glyph = selected ? 'check' : icon;
  const choiceRole = multiple ? 'checkbox' : 'radio';
  return (
    <Tappable
      label={spokenLabel}
      role={selected === undefined ? 'button' : choiceRole}
      aria-checked={selected}
      onPress={onPress}
      style={[pickStyles(styles, 'chip', { selected }), style]}
    >
      {glyph && <Icon name={glyph} size={16 * Math.min(fontScale, 2)} />}
      <Text variant="chip" colour={selected ? 'accent' : 'text'}>
        {label}
      </Text>
    </Tappable>
  );
}

export function ChipRow({ children }: { children: ReactNode }) {
  return <View style={useStyles().row}>{children}</View>;
}

const useStyles = themedStyles((colours) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  chip: {
    alignItems: 'center',
    backgroundColor: colours.card,
    borderColor: colours.edge,
    borderRadius: 22,
    borderWidth: 1,
    flexDirection: 'row',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: 6,
  },
  selected: { backgroundColor: colours.wash, borderColor: colours.accent },
}));

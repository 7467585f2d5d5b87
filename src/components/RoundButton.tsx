import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from './appearance';
import { Icon, type IconName } from './Icon';
import { pickStyles } from './pickStyles';
import { Tappable } from './Tappable';

const ICONS = {
  main: { colour: 'onAccent', size: 24 },
  plain: { colour: 'text', size: 20 },
  bare: { colour: 'soft', size: 20 },
} as const;

type Props = {
  label: string;
  onPress: () => void;
  kind?: keyof typeof ICONS;
  icon?: IconName;
  /** A drawing in place of the icon. */
  children?: ReactNode;
  repeats?: boolean;
  disabled?: boolean;
};

export function RoundButton({
  label,
  onPress,
  kind = 'plain',
  icon,
  children,
  repeats,
  disabled,
}: Props) {
  const styles = useStyles();
  return (
    <Tappable
      label={label}
      onPress={onPress}
      repeats={repeats}
      disabled={disabled}
      style={pickStyles(styles, 'round', { ring: kind === 'main', outlined: kind === 'plain' })}
    >
      <View style={kind === 'main' && styles.disc}>
        {icon ? <Icon name={icon} {...ICONS[kind]} /> : children}
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles((colours) => ({
  round: { alignItems: 'center', borderRadius: 30 },
  outlined: { backgroundColor: colours.card, borderColor: colours.edge, borderWidth: 1 },
  ring: { backgroundColor: colours.card, borderColor: colours.accent, borderWidth: 1, padding: 2 },
  disc: {
    alignItems: 'center',
    backgroundColor: colours.accent,
    borderRadius: 26,
    height: 52,
    justifyContent: 'center',
    width: 52,
  },
}));

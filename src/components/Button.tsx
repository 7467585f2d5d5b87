import { View, type StyleProp, type ViewStyle } from 'react-native';
import { metrics, type Colour } from '../theme';
import { themedStyles } from './appearance';
import { Icon, type IconName } from './Icon';
import { pickStyles } from './pickStyles';
import { Tappable } from './Tappable';
import { Text } from './Text';

const TEXT_COLOURS = {
  main: 'onAccent',
  plain: 'text',
  link: 'accent',
  quiet: 'soft',
  careful: 'warm',
} satisfies Record<string, Colour>;

// Buttons are often pinned, where any larger they would crowd out what they act on.
const LARGEST_TEXT = 2;

type Props = {
  label: string;
  onPress: () => void;
  /** A screen has one main button. Link and quiet are bare text; careful is for deleting. */
  kind?: keyof typeof TEXT_COLOURS;
  icon?: IconName;
  repeats?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Button({ label, onPress, kind = 'plain', icon, repeats, disabled, style }: Props) {
  const styles = useStyles();
  const colour = TEXT_COLOURS[kind];
  const filled = kind === 'main';
  const outlined = kind === 'plain' || kind === 'careful';
  return (
    <Tappable
      label={label}
      onPress={onPress}
      repeats={repeats}
      disabled={disabled}
      style={[filled && styles.ring, style]}
    >
      <View style={pickStyles(styles, 'face', { filled, outlined })}>
        {icon && <Icon name={icon} colour={kind === 'plain' ? 'accent' : colour} />}
        <Text
          variant={filled || outlined ? 'button' : 'row'}
          colour={colour}
          centred
          maxFontSizeMultiplier={LARGEST_TEXT}
        >
          {label}
        </Text>
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles((colours) => ({
  ring: { borderColor: colours.accent, borderRadius: 26, borderWidth: 1, padding: 2 },
  face: { alignItems: 'center', flexDirection: 'row', gap: 8, justifyContent: 'center' },
  filled: {
    backgroundColor: colours.accent,
    borderRadius: 23,
    minHeight: metrics.buttonHeight - 6,
    paddingHorizontal: 24,
    paddingVertical: 8,
  },
  outlined: {
    backgroundColor: colours.card,
    borderColor: colours.edge,
    borderRadius: 26,
    borderWidth: 1,
    flexGrow: 1,
    minHeight: metrics.buttonHeight,
    paddingHorizontal: 12,
    paddingVertical: 8,
  },
}));

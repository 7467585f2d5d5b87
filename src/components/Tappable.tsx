import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { metrics } from '../theme';
import { pickStyles } from './pickStyles';

type Props = Omit<PressableProps, 'style' | 'disabled'> & {
  /** What a screen reader calls it. */
  label: string;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** The base of every control: named, big enough for a thumb, and visibly pressed. */
export function Tappable({ label, role = 'button', disabled, style, ...rest }: Props) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [pickStyles(styles, 'target', { pressed, disabled }), style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: metrics.target, minWidth: metrics.target, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});

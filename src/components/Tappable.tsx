import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { metrics } from '../theme';
import { pickStyles } from './pickStyles';
import { useMeantTap } from './taps';

type Props = Omit<PressableProps, 'style' | 'disabled' | 'onPress' | 'onPressIn'> & {
  /** What a screen reader calls it. */
  label: string;
  onPress: () => void;
  /** For a control that is meant to be tapped quickly again and again, such as a stepper. */
  repeats?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** The base of every control: named, big enough for a thumb, visibly pressed, and deaf to slips. */
export function Tappable({
  label,
  role = 'button',
  onPress,
  repeats,
  disabled,
  style,
  ...rest
}: Props) {
  const meantTap = useMeantTap(onPress);

  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPressIn={meantTap.onPressIn}
      onPress={repeats ? () => onPress() : meantTap.onPress}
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

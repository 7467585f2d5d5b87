import { useRef } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type NativeTouchEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { metrics } from '../theme';
import { pickStyles } from './pickStyles';

type Props = Omit<PressableProps, 'style' | 'disabled' | 'onPress' | 'onPressIn'> & {
  /** What a screen reader calls it. */
  label: string;
  onPress: () => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** The base of every control: named, big enough for a thumb, and visibly pressed. */
export function Tappable({ label, role = 'button', onPress, disabled, style, ...rest }: Props) {
  const start = useRef<NativeTouchEvent>(null);

  // A finger that travelled was swiping or dragging the row, not tapping it.
  function press(event?: GestureResponderEvent) {
    const [from, to] = [start.current, event?.nativeEvent];
    start.current = null;
    const travelled =
      from && to && Math.hypot(to.pageX - from.pageX, to.pageY - from.pageY) > metrics.target;
    if (!travelled) onPress();
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPressIn={(event) => (start.current = event.nativeEvent)}
      onPress={press}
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

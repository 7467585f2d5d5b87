import { clsx } from 'clsx';
import type { TextStyle } from 'react-native';

type Choice<Name extends string> = Name | Partial<Record<Name, boolean>>;

/** The entries of a StyleSheet that apply to a control in its current state. */
export function pickStyles<Name extends string>(
  styles: Record<Name, TextStyle>,
  ...choices: Choice<NoInfer<Name>>[]
): TextStyle[] {
  return clsx(choices)
    .split(' ')
    .map((name) => styles[name as Name]);
}

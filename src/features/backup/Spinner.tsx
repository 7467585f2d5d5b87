import { ActivityIndicator } from 'react-native';
import { useAppearance } from '../../components/appearance';

/** The phone's own, which keeps turning while a large file holds up JavaScript. */
export function Spinner() {
  const { colours, reducedMotion } = useAppearance();
  return reducedMotion ? null : <ActivityIndicator aria-hidden color={colours.accent} />;
}

import { StyleSheet, View } from 'react-native';
import { themedStyles } from '../../../components/appearance';
import type { Day } from '../../../types/time';
import { useDrag } from './DragProvider';

type Props = { kind: 'day' | 'anyTime' | 'basket'; day?: Day; radius: number };

/** Outlines its parent while a task is held over it. */
export function DropOutline({ kind, day, radius }: Props) {
  const styles = useStyles();
  const target = useDrag()?.target;
  if (target?.kind !== kind || ('day' in target && target.day !== day)) return null;
  return <View style={[styles.outline, { borderRadius: radius }]} />;
}

const useStyles = themedStyles((colours) => ({
  outline: {
    ...StyleSheet.absoluteFill,
    backgroundColor: `${colours.accent}14`,
    borderColor: colours.accent,
    borderStyle: 'dashed',
    borderWidth: 1.5,
    pointerEvents: 'none',
  },
}));

import { View } from 'react-native';
import { themedStyles } from '../../../components/appearance';
import { useAppSelector } from '../../../store/hooks';
import { useBoard } from '../board';
import { selectMinute } from '../selectors';

const DOT = 8;
const LINE = 1.5;

/** The line passes under the blocks, where it would strike out their words. The dot stays on top. */
export function NowLine() {
  const styles = useStyles();
  const top = useAppSelector(selectMinute) * useBoard().minuteHeight;
  return (
    <>
      <View testID="now-line" style={[styles.line, { top: top - LINE / 2 }]} />
      <View style={[styles.dot, { top: top - DOT / 2 }]} />
    </>
  );
}

const useStyles = themedStyles((colours) => ({
  line: {
    backgroundColor: colours.accent,
    height: LINE,
    left: 0,
    opacity: 0.5,
    pointerEvents: 'none',
    position: 'absolute',
    right: 1,
  },
  dot: {
    backgroundColor: colours.accent,
    borderRadius: DOT / 2,
    height: DOT,
    left: -DOT / 2,
    pointerEvents: 'none',
    position: 'absolute',
    width: DOT,
    zIndex: 1,
  },
}));

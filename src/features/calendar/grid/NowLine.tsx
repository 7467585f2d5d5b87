import { View } from 'react-native';
import { themedStyles } from '../../../components/appearance';
import { useAppSelector } from '../../../store/hooks';
import { useBoard } from '../board';
import { selectMinute } from '../selectors';

const DOT = 8;

export function NowLine() {
  const styles = useStyles();
  const top = useAppSelector(selectMinute) * useBoard().minuteHeight;
  return (
    <View testID="now-line" style={[styles.now, { top }]}>
      <View style={styles.dot} />
      <View style={styles.line} />
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  now: {
    alignItems: 'center',
    flexDirection: 'row',
    left: -DOT / 2,
    marginTop: -DOT / 2,
    pointerEvents: 'none',
    position: 'absolute',
    right: 0,
  },
  dot: { backgroundColor: colours.accent, borderRadius: DOT / 2, height: DOT, width: DOT },
  line: { backgroundColor: colours.accent, flex: 1, height: 1.5, opacity: 0.45 },
}));

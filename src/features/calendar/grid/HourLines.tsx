import { memo } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../../../components/appearance';
import { useFormats } from '../../../store/hooks';
import { toTime } from '../../../utils/times';
import { useBoard } from '../board';
import { BoardText } from '../BoardText';

const ROW_HEIGHT = 28;
const MIDNIGHT_TO_MIDNIGHT = Array.from({ length: 25 }, (_, hour) => hour * 60);

export const HourLines = memo(function HourLines() {
  const styles = useStyles();
  const formats = useFormats();
  const { minuteHeight, gutter, margin } = useBoard();

  return MIDNIGHT_TO_MIDNIGHT.map((minute) => (
    <View key={minute} aria-hidden style={[styles.hour, { top: minute * minuteHeight }]}>
      <BoardText style={{ paddingLeft: margin, width: gutter }}>
        {formats.hour(toTime(minute))}
      </BoardText>
      <View style={styles.line} />
    </View>
  ));
});

const useStyles = themedStyles((colours) => ({
  hour: {
    alignItems: 'center',
    flexDirection: 'row',
    height: ROW_HEIGHT,
    left: 0,
    marginTop: -ROW_HEIGHT / 2,
    position: 'absolute',
    right: 0,
  },
  line: { backgroundColor: colours.edge, flex: 1, height: 1 },
}));

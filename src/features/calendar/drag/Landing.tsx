import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { themedStyles } from '../../../components/appearance';
import { pickStyles } from '../../../components/pickStyles';
import { useFormats } from '../../../store/hooks';
import { formatDuration, joinDetails } from '../../../utils/formats';
import { extentOf } from '../blocks';
import { useBoard } from '../board';
import { BoardText } from '../BoardText';
import { formatMinute, formatSpan } from '../wording';
import { useDrag, useDragControls } from './DragProvider';
import { isOnGrid, type GridTarget } from './targets';

/** The outline of where a held task would land among the hours. */
export function Landing() {
  const drag = useDrag();
  return drag && isOnGrid(drag.target) ? (
    <Outline title={drag.task.title} {...drag.target} />
  ) : null;
}

type OutlineProps = GridTarget & { title: string };

function Outline({ title, kind, start, durationMin }: OutlineProps) {
  const styles = useStyles();
  const formats = useFormats();
  const { view, days, minuteHeight, gutter, margin } = useBoard();
  const { target } = useDragControls();
  const narrow = view === 'week';
  const resizing = kind === 'length';

  const down = useAnimatedStyle(() => {
    const at = target.get();
    if (!isOnGrid(at)) return { opacity: 0 };
    const { top, bottom } = extentOf(at.start, at.durationMin);
    return { opacity: 1, top: top * minuteHeight, height: (bottom - top) * minuteHeight };
  });
  const across = useAnimatedStyle(() => {
    const at = target.get();
    return { left: `${(isOnGrid(at) ? days.indexOf(at.day) / days.length : 0) * 100}%` };
  });

  return (
    <Animated.View aria-hidden style={[styles.row, { left: gutter }, down]}>
      <Animated.View
        style={[
          pickStyles(styles, 'block', { narrow }),
          { width: `${100 / days.length}%` },
          across,
        ]}
      >
        <BoardText strong small={narrow} lines={narrow ? 2 : 1}>
          {title}
        </BoardText>
        {!narrow && <BoardText>{formatSpan(formats, start, durationMin)}</BoardText>}
      </Animated.View>
      {/* The finger hides the block's own words, so the time is also shown beside the hours. */}
      <View
        style={[
          pickStyles(styles, 'time', resizing ? 'atEnd' : 'atStart'),
          { left: margin - gutter - 6 },
        ]}
      >
        <BoardText strong small colour="onAccent">
          {resizing
            ? joinDetails(formatMinute(formats, start + durationMin), formatDuration(durationMin))
            : formatMinute(formats, start)}
        </BoardText>
      </View>
    </Animated.View>
  );
}

const useStyles = themedStyles((colours) => ({
  row: { pointerEvents: 'none', position: 'absolute', right: 0 },
  block: {
    backgroundColor: colours.wash,
    borderColor: colours.accent,
    borderRadius: 12,
    borderStyle: 'dashed',
    borderWidth: 1.5,
    boxShadow: '0 8px 18px #00000026',
    flex: 1,
    paddingHorizontal: 9,
    paddingTop: 3,
  },
  narrow: { borderRadius: 8, paddingHorizontal: 2 },
  time: {
    backgroundColor: colours.accent,
    borderRadius: 16,
    paddingHorizontal: 6,
    paddingVertical: 3,
    position: 'absolute',
  },
  atStart: { top: -10 },
  atEnd: { bottom: -14 },
}));

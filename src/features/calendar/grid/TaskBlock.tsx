import { memo, useMemo } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../../../components/appearance';
import { pickStyles } from '../../../components/pickStyles';
import { useFormats } from '../../../store/hooks';
import { MINUTES_PER_DAY } from '../../../utils/times';
import type { Block } from '../blocks';
import { useBoard } from '../board';
import { BoardText, LINE_HEIGHT } from '../BoardText';
import { DraggableTask } from '../drag/DraggableTask';
import { FinishLabel } from '../FinishLabel';
import type { Lane } from '../lanes';
import { formatSpan } from '../wording';
import { frameOf } from './frame';

/** A block needs this much width to show its times as well as its title. */
const WIDE_ENOUGH = 100;
const PADDING_AND_GRIP = 10;

type Props = Block & Lane & { columnWidth: number };

export const TaskBlock = memo(function TaskBlock({ columnWidth, ...block }: Props) {
  const { task, day, start, top, bottom, lanes } = block;
  const { status, durationMin } = task;
  const styles = useStyles();
  const formats = useFormats();
  const { minuteHeight, textScale } = useBoard();
  const place = useMemo(() => ({ day, start, top, bottom }), [day, start, top, bottom]);

  const narrow = columnWidth / lanes < WIDE_ENOUGH * textScale;
  const room = ((bottom - top) * minuteHeight) / textScale - PADDING_AND_GRIP;
  const lines = Math.floor(room / (narrow ? LINE_HEIGHT.small : LINE_HEIGHT.usual));
  const hasSecondLine = status !== 'open' || !narrow;
  const face = pickStyles(styles, 'face', status, {
    narrow,
    fromLastNight: start < 0,
    intoTomorrow: start + durationMin > MINUTES_PER_DAY,
  });

  return (
    <DraggableTask task={task} source="grid" place={place} style={frameOf(block, minuteHeight)}>
      <View style={face}>
        <BoardText strong small={narrow} lines={hasSecondLine ? lines - 1 : lines}>
          {task.title}
        </BoardText>
        {status === 'open' ? (
          <>
            {!narrow && <BoardText>{formatSpan(formats, start, durationMin)}</BoardText>}
            <View style={styles.grip} />
          </>
        ) : (
          <FinishLabel status={status} small={narrow} />
        )}
      </View>
    </DraggableTask>
  );
});

const useStyles = themedStyles((colours) => ({
  face: {
    borderRadius: 12,
    flex: 1,
    margin: 1,
    overflow: 'hidden',
    paddingHorizontal: 10,
    paddingTop: 4,
  },
  narrow: { borderRadius: 8, paddingHorizontal: 2 },
  fromLastNight: { borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  intoTomorrow: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  open: { backgroundColor: colours.wash },
  done: { backgroundColor: colours.card, boxShadow: `0 0 0 1px ${colours.edge}` },
  tried: { backgroundColor: colours.warmWash },
  grip: {
    alignSelf: 'center',
    backgroundColor: colours.accent,
    borderRadius: 2,
    bottom: 2,
    height: 3,
    maxWidth: '50%',
    opacity: 0.45,
    position: 'absolute',
    width: 22,
  },
}));

import { memo, useMemo } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../../../components/appearance';
import { pickStyles } from '../../../components/pickStyles';
import { MINUTES_PER_DAY } from '../../../utils/times';
import type { Block } from '../blocks';
import { useBoard } from '../board';
import { DraggableTask } from '../drag/DraggableTask';
import type { Lane } from '../lanes';
import { BlockWords } from './BlockWords';
import { frameOf } from './frame';

type Props = Block & Lane & { columnWidth: number };

export const TaskBlock = memo(function TaskBlock({ columnWidth, ...block }: Props) {
  const { task, day, start, top, bottom, lanes } = block;
  const { status, durationMin } = task;
  const styles = useStyles();
  const { view, minuteHeight } = useBoard();
  const place = useMemo(() => ({ day, start, top, bottom }), [day, start, top, bottom]);

  const face = pickStyles(styles, 'face', status, {
    narrow: view === 'week' || lanes > 1,
    fromLastNight: start < 0,
    intoTomorrow: start + durationMin > MINUTES_PER_DAY,
  });

  return (
    <DraggableTask task={task} source="grid" place={place} style={frameOf(block, minuteHeight)}>
      <View style={face}>
        <BlockWords
          task={task}
          width={columnWidth / lanes}
          height={(bottom - top) * minuteHeight}
        />
        {status === 'open' && <View testID="grip" style={styles.grip} />}
      </View>
    </DraggableTask>
  );
});

const useStyles = themedStyles((colours) => ({
  face: { borderRadius: 12, flex: 1, margin: 1, overflow: 'hidden' },
  narrow: { borderRadius: 8 },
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

import { View } from 'react-native';
import { themedStyles } from '../../../components/appearance';
import { pickStyles } from '../../../components/pickStyles';
import { useAppSelector } from '../../../store/hooks';
import { metrics } from '../../../theme';
import type { Task } from '../../../types/task';
import type { Day } from '../../../types/time';
import { MINUTES_PER_DAY } from '../../../utils/times';
import { blocksOn } from '../blocks';
import { useBoard } from '../board';
import { arrange } from '../lanes';
import { selectDate } from '../selectors';
import { CrowdBlock } from './CrowdBlock';
import { EmptySlots } from './EmptySlots';
import { NowLine } from './NowLine';
import { TaskBlock } from './TaskBlock';

type Props = { day: Day; tasks: Task[]; width: number };

export function DayColumn({ day, tasks, width }: Props) {
  const styles = useStyles();
  const { view, today, minuteHeight } = useBoard();
  const date = useAppSelector(selectDate);
  const past = day < today;
  const mostLanes = Math.max(Math.floor(width / metrics.target), 2);
  const { blocks, crowds } = arrange(blocksOn(tasks, day), mostLanes);

  return (
    <View style={styles.column}>
      {view === 'week' && (
        <View
          style={[
            pickStyles(styles, 'ground', { past }),
            { height: MINUTES_PER_DAY * minuteHeight },
          ]}
        />
      )}
      {!past && <EmptySlots day={day} />}
      {day === date && <NowLine />}
      {blocks.map((block) => (
        <TaskBlock key={block.task.id} columnWidth={width} {...block} />
      ))}
      {crowds.map((crowd) => (
        <CrowdBlock key={crowd.top} crowd={crowd} />
      ))}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  column: { flex: 1 },
  ground: {
    borderColor: colours.edge,
    borderLeftWidth: 1,
    left: 0,
    position: 'absolute',
    right: 0,
  },
  past: { backgroundColor: `${colours.edge}4d` },
}));

import { StyleSheet, View } from 'react-native';
import { pickStyles } from '../../../components/pickStyles';
import { useFormats } from '../../../store/hooks';
import type { Task } from '../../../types/task';
import { useBoard } from '../board';
import { BoardText, LINE_HEIGHT } from '../BoardText';
import { FinishLabel } from '../FinishLabel';
import { describeTask } from '../wording';

const PADDING_AND_GRIP = 10;

/** Only a wide block has room for its times, and a sliver has none for a word across it. */
function fitOf(width: number) {
  if (width >= 100) return 'wide';
  if (width >= 60) return 'narrow';
  return width >= 38 ? 'tight' : 'sliver';
}

type Props = { task: Task; width: number; height: number };

/** As much about a task as fits in its block. */
export function BlockWords({ task, width, height }: Props) {
  const formats = useFormats();
  const { textScale } = useBoard();
  const fit = fitOf(width / textScale);
  const small = fit !== 'wide';
  const room = height - PADDING_AND_GRIP;
  const finish = task.status !== 'open' && <FinishLabel status={task.status} small={small} />;

  if (fit === 'sliver') {
    return (
      <View style={styles.sliver}>
        <View style={[styles.spine, { width: room }]}>
          <BoardText strong small style={styles.spineTitle}>
            {task.title}
          </BoardText>
          {finish}
        </View>
      </View>
    );
  }

  const secondLine = finish || (!small && <BoardText>{describeTask(formats, task)}</BoardText>);
  const lines = Math.floor(room / textScale / (small ? LINE_HEIGHT.small : LINE_HEIGHT.usual));
  return (
    <View style={pickStyles(styles, 'upright', fit)}>
      <BoardText strong small={small} lines={secondLine ? lines - 1 : lines}>
        {task.title}
      </BoardText>
      {secondLine}
    </View>
  );
}

const styles = StyleSheet.create({
  upright: { paddingTop: 4 },
  wide: { paddingHorizontal: 10 },
  narrow: { paddingHorizontal: 5 },
  tight: { paddingLeft: 2 },
  sliver: { alignItems: 'center', flex: 1, justifyContent: 'center' },
  spine: { flexDirection: 'row', transform: [{ rotate: '90deg' }] },
  spineTitle: { flex: 1 },
});

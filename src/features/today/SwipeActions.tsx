import { useRef, useState, type ReactNode, type RefObject } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { ReduceMotion } from 'react-native-reanimated';
import { ActionTile } from '../../components/ActionTile';
import { themedStyles, useAppearance } from '../../components/appearance';
import type { Task } from '../../types/task';
import { isOpen } from '../tasks/taskIndex';
import { useTaskActions, type TaskActionName } from '../tasks/useTaskActions';

const OFFERED: TaskActionName[] = ['tried', 'gentle', 'breakDown', 'addSteps', 'toBasket'];
const NO_SLIDE = { reduceMotion: ReduceMotion.Always };

// Only one row is open at a time.
let openRow: RefObject<SwipeableMethods | null> | undefined;

function closeOthers(row: typeof openRow) {
  if (openRow !== row) openRow?.current?.close();
  openRow = row;
}

function Buttons({ task, onChosen }: { task: Task; onChosen: () => void }) {
  return useTaskActions(task, onChosen)
    .filter(({ name }) => OFFERED.includes(name))
    .map(({ name, icon, label, run }) => (
      <ActionTile
        key={name}
        icon={icon}
        label={label}
        tone={name === 'tried' ? 'warm' : 'accent'}
        onPress={run}
      />
    ));
}

type Props = { task: Task; children: ReactNode };

/** Swiping a row to the left shows the tools for a task that is too hard. */
export function SwipeActions({ task, children }: Props) {
  const styles = useStyles();
  const { reducedMotion } = useAppearance();
  const swipeable = useRef<SwipeableMethods>(null);
  // Until then the buttons are not drawn, so a screen reader does not meet them behind each row.
  const [revealed, setRevealed] = useState(false);

  function reveal() {
    closeOthers(swipeable);
    setRevealed(true);
  }

  return (
    <Swipeable
      ref={swipeable}
      enabled={isOpen(task)}
      overshootRight={false}
      rightThreshold={48}
      animationOptions={reducedMotion ? NO_SLIDE : undefined}
      onSwipeableOpenStartDrag={reveal}
      onSwipeableClose={() => setRevealed(false)}
      childrenContainerStyle={styles.row}
      renderRightActions={() => (
        <View style={styles.tray}>
          {revealed && <Buttons task={task} onChosen={() => swipeable.current?.close()} />}
        </View>
      )}
    >
      {children}
    </Swipeable>
  );
}

const useStyles = themedStyles((colours) => ({
  row: { backgroundColor: colours.card },
  tray: { backgroundColor: colours.card, flexDirection: 'row', gap: 1, width: 240 },
}));

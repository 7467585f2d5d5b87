import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { Tappable } from '../../../components/Tappable';
import { HOLD_MS } from '../../../components/taps';
import { useAppSelector, useFormats } from '../../../store/hooks';
import type { Task } from '../../../types/task';
import { joinDetails } from '../../../utils/formats';
import { selectTask } from '../../tasks/selectors';
import { isOpen } from '../../tasks/taskIndex';
import { describeTask } from '../wording';
import type { Place } from './targets';
import { useDragGesture, type Source } from './useDragGesture';

// With a long press to answer, the end of a hold does not count as a tap.
const leaveToDrag = () => undefined;

type Props = {
  task: Task;
  source: Source;
  place?: Place;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** A task anywhere on the calendar: a tap opens its menu, and a hold picks it up. */
export function DraggableTask({ task, source, place, style, children }: Props) {
  const navigation = useNavigation();
  const formats = useFormats();
  const { gesture, lifted } = useDragGesture(task, source, place);
  const inStore = useAppSelector((state) => selectTask(state, task.id) !== undefined);
  const details = joinDetails(task.date && formats.day(task.date), describeTask(formats, task));

  // A task that was finished long ago can only be looked at.
  if (!inStore) {
    return (
      <View accessible aria-label={joinDetails(task.title, details)} style={style}>
        {children}
      </View>
    );
  }

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={[style, lifted && styles.lifted]}>
        <Tappable
          label={task.title}
          accessibilityValue={{ text: details }}
          onPress={() => navigation.navigate('TaskMenu', { taskId: task.id })}
          onLongPress={isOpen(task) ? leaveToDrag : undefined}
          delayLongPress={HOLD_MS}
          style={styles.fill}
        >
          {children}
        </Tappable>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
  lifted: { opacity: 0.4 },
});

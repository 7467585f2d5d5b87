import { useRecyclingState } from '@shopify/flash-list';
import { memo, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { themedStyles } from '../../components/appearance';
import { RoundButton } from '../../components/RoundButton';
import { useAppSelector } from '../../store/hooks';
import type { Task } from '../../types/task';
import { formatDuration, joinDetails } from '../../utils/formats';
import { stepsListedUnder } from './family';
import { selectTask, selectTasks } from './selectors';
import { TaskRow, type TaskRowProps } from './TaskRow';
import { useTaskSize } from './useTaskSize';

/** Gives one row its list's gesture: a swipe on Today, a lift in the basket. */
type RowGesture = ComponentType<{ task: Task; children: ReactNode }>;

const StepRow = memo(function StepRow({ step, Gesture }: { step: Task; Gesture: RowGesture }) {
  return (
    <View style={useStyles().step}>
      <Gesture task={step}>
        <TaskRow task={step} details={formatDuration(step.durationMin)} />
      </Gesture>
    </View>
  );
});

type Props = Pick<TaskRowProps, 'task' | 'highlight' | 'trailing'> & {
  /** Comes first on the second line. */
  when?: string;
  /** Drawn between the task and its steps. */
  footnote?: ReactNode;
  startsUnfolded?: boolean;
  Gesture: RowGesture;
};

/** A row of a list: one task, and under a parent its steps. */
export function TaskFamily({
  task,
  when,
  footnote,
  startsUnfolded = false,
  Gesture,
  ...row
}: Props) {
  const { t } = useTranslation();
  const steps = useAppSelector((state) => stepsListedUnder(selectTasks(state), task), shallowEqual);
  const parentTitle = useAppSelector((state) => selectTask(state, task.parentId)?.title);
  const size = useTaskSize(task);
  const [unfolded, setUnfolded] = useRecyclingState(startsUnfolded, [task.id, startsUnfolded]);

  const foldButton = task.isContainer ? (
    <RoundButton
      kind="bare"
      icon={unfolded ? 'chevronDown' : 'chevronRight'}
      label={t(unfolded ? 'tasks.hideSteps' : 'tasks.showSteps', { title: task.title })}
      onPress={() => setUnfolded(!unfolded)}
    />
  ) : undefined;

  return (
    <View>
      <Gesture task={task}>
        <TaskRow
          task={task}
          details={joinDetails(when, size)}
          caption={parentTitle}
          leading={foldButton}
          {...row}
        />
        {footnote}
      </Gesture>
      {unfolded && steps.map((step) => <StepRow key={step.id} step={step} Gesture={Gesture} />)}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  step: { borderTopColor: colours.edge, borderTopWidth: 1, marginLeft: 38 },
}));

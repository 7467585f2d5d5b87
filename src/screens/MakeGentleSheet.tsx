import { useState } from 'react';
import { GentleForm } from '../features/taskForms/GentleForm';
import { selectTasks } from '../features/tasks/selectors';
import { isOpen } from '../features/tasks/taskIndex';
import { WithTask } from '../features/tasks/WithTask';
import { useAppSelector } from '../store/hooks';
import type { ScreenProps } from '../types/routes';

export function MakeGentleSheet({ route }: ScreenProps<'MakeGentle'>) {
  const { taskId } = route.params;
  // A parent is only as hard to start as its next step, so that is what is softened.
  const [nextStep] = useState(
    useAppSelector((state) => selectTasks(state).stepsOf(taskId).find(isOpen)),
  );
  return <WithTask id={nextStep?.id ?? taskId}>{(task) => <GentleForm task={task} />}</WithTask>;
}

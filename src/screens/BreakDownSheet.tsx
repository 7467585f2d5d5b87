import { BreakDownForm } from '../features/taskForms/BreakDownForm';
import { WithTask } from '../features/tasks/WithTask';
import type { ScreenProps } from '../types/routes';

export function BreakDownSheet({ route }: ScreenProps<'BreakDown'>) {
  return <WithTask id={route.params.taskId}>{(task) => <BreakDownForm task={task} />}</WithTask>;
}

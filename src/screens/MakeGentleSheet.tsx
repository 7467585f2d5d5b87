import { GentleForm } from '../features/taskForms/GentleForm';
import { WithTask } from '../features/tasks/WithTask';
import type { ScreenProps } from '../types/routes';

export function MakeGentleSheet({ route }: ScreenProps<'MakeGentle'>) {
  return <WithTask id={route.params.taskId}>{(task) => <GentleForm task={task} />}</WithTask>;
}

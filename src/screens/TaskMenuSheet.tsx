import { TaskMenu } from '../features/tasks/TaskMenu';
import { WithTask } from '../features/tasks/WithTask';
import type { ScreenProps } from '../types/routes';

export function TaskMenuSheet({ route }: ScreenProps<'TaskMenu'>) {
  return <WithTask id={route.params.taskId}>{(task) => <TaskMenu task={task} />}</WithTask>;
}

import { TaskEditor } from '../features/taskForms/TaskEditor';
import { WithTask } from '../features/tasks/WithTask';
import type { ScreenProps } from '../types/routes';

export function TaskEditorScreen({ route }: ScreenProps<'TaskEditor'>) {
  return <WithTask id={route.params.taskId}>{(task) => <TaskEditor task={task} />}</WithTask>;
}

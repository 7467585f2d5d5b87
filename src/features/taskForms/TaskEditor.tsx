import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { Button } from '../../components/Button';
import { useConfirm } from '../../components/confirm';
import { PageHeader } from '../../components/Header';
import { Page } from '../../components/Page';
import { SaveButton } from '../../components/SaveButton';
import { useLeaveGuard } from '../../components/useLeaveGuard';
import { useRun } from '../../components/useRun';
import { useSave } from '../../components/useSave';
import { useAppSelector } from '../../store/hooks';
import type { Task } from '../../types/task';
import { deleteTask, editTask } from '../tasks/commands';
import { selectTask, selectTasks } from '../tasks/selectors';
import { isOpen } from '../tasks/taskIndex';
import { TaskFormFields } from './TaskFormFields';
import { useTaskForm } from './useTaskForm';

type Props = { task: Task };

export function TaskEditor({ task }: Props) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const run = useRun();
  const steps = useAppSelector((state) => selectTasks(state).stepsOf(task.id), shallowEqual);
  const exists = useAppSelector((state) => selectTask(state, task.id) !== undefined);
  const taskForm = useTaskForm(task);
  const leave = useLeaveGuard(taskForm.isDirty && exists);
  const saving = useSave(
    taskForm.form,
    (values) => editTask(task, taskForm.editsIn(values)),
    leave,
  );

  // A rollover can take the plan away while the form is open. Until it is edited, show it as it is.
  const { date, startTime, reminderOn } = taskForm.isPlanDirty ? taskForm.values : task;
  const values = { ...taskForm.values, date, startTime, reminderOn };

  async function askAndDelete() {
    const losses = [
      steps.length > 0 && t('tasks.editor.stepsGoToo', { count: steps.length }),
      ![task, ...steps].every(isOpen) && t('tasks.editor.fruitGoesToo'),
    ].filter(Boolean);
    const question = {
      title: t('tasks.editor.deleteQuestion', { title: task.title }),
      body: losses.join(' '),
      yes: t('common.delete'),
    };
    if (losses.length === 0 || (await confirm(question))) await run(deleteTask(task));
  }

  return (
    <Page
      header={<PageHeader leave="close" title={t('tasks.editor.editTitle')} />}
      footer={<SaveButton label={t('common.save')} saving={saving} />}
    >
      <TaskFormFields taskForm={{ ...taskForm, values }} task={task} />
      <Button kind="careful" icon="trash" label={t('tasks.editor.delete')} onPress={askAndDelete} />
    </Page>
  );
}

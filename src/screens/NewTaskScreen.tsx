import { useTranslation } from 'react-i18next';
import { PageHeader } from '../components/Header';
import { Page } from '../components/Page';
import { SaveButton } from '../components/SaveButton';
import { useLeaveGuard } from '../components/useLeaveGuard';
import { useSave } from '../components/useSave';
import { TaskFormFields } from '../features/taskForms/TaskFormFields';
import { useTaskForm } from '../features/taskForms/useTaskForm';
import { addTask } from '../features/tasks/commands';
import type { ScreenProps } from '../types/routes';

export function NewTaskScreen({ route }: ScreenProps<'NewTask'>) {
  const { t } = useTranslation();
  const taskForm = useTaskForm(route.params.draft);
  const { title, notes } = taskForm.values;
  const leave = useLeaveGuard(`${title}${notes}`.trim() !== '');
  const saving = useSave(taskForm.form, addTask, leave);

  return (
    <Page
      header={<PageHeader leave="close" title={t('tasks.editor.newTitle')} />}
      footer={<SaveButton label={t('common.save')} saving={saving} />}
    >
      <TaskFormFields taskForm={taskForm} />
    </Page>
  );
}

import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { FormField } from '../../components/Field';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import type { Plan, Task } from '../../types/task';
import { AlertsOffHint } from '../alerts/AlertsOffHint';
import { reminderAt } from '../tasks/plan';
import { isOpen } from '../tasks/taskIndex';
import { ParentField } from './ParentField';
import { PlanPicker } from './PlanPicker';
import { EffortField, LengthField } from './SizeFields';
import type { TaskForm } from './useTaskForm';

type Props = {
  taskForm: TaskForm;
  /** The task being edited, unless it is a new one. */
  task?: Task;
};

export function TaskFormFields({ taskForm: { form, values, set }, task }: Props) {
  const { t } = useTranslation();
  const { lastStartTime = null, lastReminderOn = false } = task ?? {};
  const canMove = !task || isOpen(task);
  const hasTime = values.startTime !== null;

  function setPlan(plan: Plan) {
    set({
      ...plan,
      reminderOn: reminderAt({ ...values, lastStartTime, lastReminderOn }, plan.startTime),
    });
  }

  return (
    <>
      <FormField
        control={form.control}
        name="title"
        label={t('tasks.fields.title')}
        placeholder={t('tasks.fields.titleHint')}
        look="underlined"
      />
      {task?.gentleFrom ? (
        <Text variant="detail">{t('tasks.fields.gentleFrom', { title: task.gentleFrom })}</Text>
      ) : null}
      <FormField
        control={form.control}
        name="notes"
        label={t('tasks.fields.notes')}
        placeholder={t('tasks.fields.notesHint')}
        multiline
      />
      {canMove && (
        <>
          <PlanPicker plan={values} onChange={setPlan} oldTime={lastStartTime} offersBasket />
          <Card>
            <SwitchRow
              icon="bell"
              title={t('tasks.fields.reminder')}
              detail={t(hasTime ? 'tasks.fields.reminderHint' : 'tasks.fields.reminderNeedsTime')}
              disabled={!hasTime}
              value={values.reminderOn}
              onChange={(reminderOn) => set({ reminderOn })}
            />
          </Card>
          {values.reminderOn && <AlertsOffHint />}
        </>
      )}
      <LengthField values={values} set={set} />
      <EffortField values={values} set={set} />
      {canMove && !task?.isContainer && (
        <ParentField
          taskId={task?.id}
          parentId={values.parentId}
          onChange={(parentId) => set({ parentId })}
        />
      )}
    </>
  );
}

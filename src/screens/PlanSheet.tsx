import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { SaveButton } from '../components/SaveButton';
import { Sheet } from '../components/Sheet';
import { Text } from '../components/Text';
import { useClose } from '../components/useClose';
import { useSave } from '../components/useSave';
import { PlanPicker } from '../features/taskForms/PlanPicker';
import { naming, planTasks } from '../features/tasks/commands';
import { selectTasks } from '../features/tasks/selectors';
import { openAmong } from '../features/tasks/taskIndex';
import { useAppSelector, useFormats } from '../store/hooks';
import { selectToday } from '../store/selectors';
import type { ScreenProps } from '../types/routes';
import type { Plan } from '../types/task';
import { shiftDay } from '../utils/days';
import { notBefore } from '../utils/plannerDay';

export function PlanSheet({ route }: ScreenProps<'Plan'>) {
  const { t } = useTranslation();
  const formats = useFormats();
  const today = useAppSelector(selectToday);
  const tasks = useAppSelector(
    (state) => openAmong(selectTasks(state), route.params.taskIds),
    shallowEqual,
  );
  const only = tasks.length === 1 ? tasks[0] : undefined;
  const form = useForm<{ plan: Plan }>({
    defaultValues: {
      plan: { date: only?.date ?? shiftDay(today, 1), startTime: only?.startTime ?? null },
    },
  });
  const { value: plan, onChange } = useController({ control: form.control, name: 'plan' }).field;
  const saving = useSave(form, () => planTasks(tasks, plan), useClose());

  const day = formats.dayInSentence(notBefore(today, plan.date) ?? today);
  const label = plan.startTime
    ? t('tasks.plan.planFor', { day, time: formats.time(plan.startTime) })
    : t('tasks.plan.pencilIn', { day });

  return (
    <Sheet
      above={t('tasks.plan.question', { count: tasks.length })}
      title={t('tasks.named', naming(tasks))}
      footer={<SaveButton label={label} saving={saving} />}
    >
      <PlanPicker plan={plan} onChange={onChange} oldTime={only?.lastStartTime} />
      <Text variant="detail">{t('tasks.plan.reassurance')}</Text>
    </Sheet>
  );
}

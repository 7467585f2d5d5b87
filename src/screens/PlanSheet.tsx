import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { Button } from '../components/Button';
import { Sheet } from '../components/Sheet';
import { Text } from '../components/Text';
import { useClose } from '../components/useClose';
import { useRun } from '../components/useRun';
import { PlanPicker } from '../features/taskForms/PlanPicker';
import { naming, planTasks } from '../features/tasks/commands';
import { selectTasks } from '../features/tasks/selectors';
import { openAmong } from '../features/tasks/taskIndex';
import { useAppSelector, useFormats } from '../store/hooks';
import { selectToday } from '../store/selectors';
import type { ScreenProps } from '../types/routes';
import type { Plan } from '../types/task';
import { shiftDay } from '../utils/days';

export function PlanSheet({ route }: ScreenProps<'Plan'>) {
  const { t } = useTranslation();
  const formats = useFormats();
  const close = useClose();
  const run = useRun();
  const tomorrow = shiftDay(useAppSelector(selectToday), 1);
  const tasks = useAppSelector(
    (state) => openAmong(selectTasks(state), route.params.taskIds),
    shallowEqual,
  );
  const only = tasks.length === 1 ? tasks[0] : undefined;
  const [plan, setPlan] = useState<Plan>({
    date: only?.date ?? tomorrow,
    startTime: only?.startTime ?? null,
  });

  const day = formats.dayInSentence(plan.date ?? tomorrow);
  const label = plan.startTime
    ? t('tasks.plan.planFor', { day, time: formats.time(plan.startTime) })
    : t('tasks.plan.pencilIn', { day });

  return (
    <Sheet
      above={t('tasks.plan.question', { count: tasks.length })}
      title={t('tasks.named', naming(tasks))}
      footer={
        <Button kind="main" label={label} onPress={() => run(planTasks(tasks, plan), close)} />
      }
    >
      <PlanPicker plan={plan} onChange={setPlan} oldTime={only?.lastStartTime} />
      <Text variant="detail">{t('tasks.plan.reassurance')}</Text>
    </Sheet>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActionStrip, ActionTile } from '../../components/ActionTile';
import { useRun } from '../../components/useRun';
import type { Task } from '../../types/task';
import { moveToToday, planTasks } from '../tasks/commands';
import { SOMEDAY } from '../tasks/plan';
import { useLetGo } from '../tasks/useLetGo';

type Props = { tasks: Task[] };

export function SelectionBar({ tasks }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const run = useRun();
  const letGo = useLetGo();
  const plan = () => navigation.navigate('Plan', { taskIds: tasks.map((task) => task.id) });
  return (
    <ActionStrip>
      <ActionTile
        icon="sun"
        label={t('tasks.actions.today')}
        onPress={() => run(moveToToday(tasks))}
      />
      <ActionTile icon="calendar" label={t('tasks.actions.plan')} onPress={plan} />
      <ActionTile
        icon="basket"
        label={t('tasks.actions.someday')}
        onPress={() => run(planTasks(tasks, SOMEDAY))}
      />
      <ActionTile icon="wind" tone="warm" label={t('basket.letGo')} onPress={() => letGo(tasks)} />
    </ActionStrip>
  );
}

import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { CardRows } from '../components/Card';
import { Sheet } from '../components/Sheet';
import { Text } from '../components/Text';
import { useClose } from '../components/useClose';
import { useRun } from '../components/useRun';
import { ChoosableRow } from '../features/tasks/ChoosableRow';
import { planTasks } from '../features/tasks/commands';
import { SOMEDAY } from '../features/tasks/plan';
import { selectOpenToday } from '../features/today/selectors';
import { useAppSelector, useFormats } from '../store/hooks';
import type { Task } from '../types/task';
import { toggled } from '../utils/lists';

export function LightenSheet() {
  const { t } = useTranslation();
  const formats = useFormats();
  const close = useClose();
  const run = useRun();
  const tasks = useAppSelector(selectOpenToday);
  const [kept, setKept] = useState<string[]>([]);
  const toggle = useCallback((task: Task) => setKept((ids) => toggled(ids, task.id)), []);
  const rest = tasks.filter((task) => !kept.includes(task.id));

  const footer = (
    <Button
      kind="main"
      label={t(kept.length === 0 ? 'today.lighten.sendAll' : 'today.lighten.sendRest')}
      disabled={rest.length === 0}
      onPress={() => run(planTasks(rest, SOMEDAY), close)}
    />
  );
  return (
    <Sheet above={t('today.lighten.title')} title={t('today.lighten.question')} footer={footer}>
      <CardRows>
        {tasks.map((task) => (
          <ChoosableRow
            key={task.id}
            task={task}
            when={task.startTime && formats.time(task.startTime)}
            chosen={kept.includes(task.id)}
            onToggle={toggle}
          />
        ))}
      </CardRows>
      <Text variant="detail">{t('today.lighten.reassurance')}</Text>
    </Sheet>
  );
}

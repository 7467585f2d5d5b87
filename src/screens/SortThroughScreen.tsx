import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { PageHeader } from '../components/Header';
import { useNotify } from '../components/notices';
import { Page } from '../components/Page';
import { useRun } from '../components/useRun';
import { selectBasket } from '../features/basket/selectors';
import { SortCard } from '../features/rollover/SortCard';
import { planTasks } from '../features/tasks/commands';
import { SOMEDAY } from '../features/tasks/plan';
import { useAppSelector } from '../store/hooks';
import type { ScreenProps } from '../types/routes';
import type { Task } from '../types/task';

export function SortThroughScreen({ navigation }: ScreenProps<'SortThrough'>) {
  const { t } = useTranslation();
  const notify = useNotify();
  const run = useRun();
  const [skipped, setSkipped] = useState<string[]>([]);
  const deck = useAppSelector(selectBasket).cameBack.filter((task) => !skipped.includes(task.id));
  const [top] = deck;

  function skip({ id, title }: Task) {
    setSkipped([...skipped, id]);
    notify({
      message: t('rollover.sort.skipped', { title }),
      action: { label: t('common.undo'), run: () => setSkipped(skipped) },
    });
  }

  const header = (
    <PageHeader
      leave="close"
      title={t('rollover.sort.title')}
      action={top && <Button kind="link" label={t('common.skip')} onPress={() => skip(top)} />}
    />
  );
  const footer = top ? (
    <Button
      kind="link"
      label={t('rollover.sort.restToSomeday')}
      onPress={() => run(planTasks(deck, SOMEDAY))}
    />
  ) : (
    <Button
      kind="main"
      label={t('rollover.sort.toToday')}
      onPress={() => navigation.popTo('Tabs', { screen: 'Today' })}
    />
  );

  return (
    <Page header={header} footer={footer}>
      {top ? (
        <SortCard key={top.id} task={top} isLast={deck.length === 1} />
      ) : (
        <EmptyState title={t('rollover.sort.endTitle')} body={t('rollover.sort.endBody')} />
      )}
    </Page>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { PageHeader } from '../components/Header';
import { useNotify } from '../components/notices';
import { Page } from '../components/Page';
import { selectBasket } from '../features/basket/selectors';
import { SortCard } from '../features/rollover/SortCard';
import { SortChoices } from '../features/rollover/SortChoices';
import { useAppSelector } from '../store/hooks';
import type { ScreenProps } from '../types/routes';
import type { Task } from '../types/task';

export function SortThroughScreen({ navigation }: ScreenProps<'SortThrough'>) {
  const { t } = useTranslation();
  const notify = useNotify();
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
    <SortChoices task={top} deck={deck} />
  ) : (
    <Button
      kind="main"
      label={t('rollover.sort.toToday')}
      onPress={() => navigation.popTo('Tabs', { screen: 'Today' })}
    />
  );

  return (
    <Page header={header} footer={footer} topKey={top?.id}>
      {top ? (
        <SortCard task={top} isLast={deck.length === 1} />
      ) : (
        <EmptyState title={t('rollover.sort.endTitle')} body={t('rollover.sort.endBody')} />
      )}
    </Page>
  );
}

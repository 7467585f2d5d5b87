import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { Sheet } from '../components/Sheet';
import { Tag } from '../components/Tag';
import { useClose } from '../components/useClose';
import { useRun } from '../components/useRun';
import { easiestFirst, reasonToPick } from '../features/basket/picks';
import { selectBasket } from '../features/basket/selectors';
import { selectTodaysCheckIn } from '../features/checkIn/selectors';
import { moveToToday } from '../features/tasks/commands';
import { selectTasks } from '../features/tasks/selectors';
import { TaskCard } from '../features/tasks/TaskCard';
import { useAppSelector } from '../store/hooks';

const MIDDLING_ENERGY = 3;

export function PickForMeSheet() {
  const { t } = useTranslation();
  const close = useClose();
  const run = useRun();
  const basket = useAppSelector(selectBasket);
  const tasks = useAppSelector(selectTasks);
  const energy = useAppSelector(selectTodaysCheckIn)?.energy ?? MIDDLING_ENERGY;
  const [[task, ...others], setCandidates] = useState(() => easiestFirst(basket, tasks, energy));

  if (!task) {
    return (
      <Sheet title={t('basket.pick.title')}>
        <EmptyState title={t('basket.pick.noneTitle')} body={t('basket.pick.noneBody')} />
      </Sheet>
    );
  }

  const footer = (
    <>
      <Button
        kind="main"
        icon="sun"
        label={t('time.today')}
        onPress={() => run(moveToToday([task]), close)}
      />
      <Button kind="link" label={t('basket.pick.another')} onPress={() => setCandidates(others)} />
    </>
  );
  return (
    <Sheet above={t('basket.pick.title')} title={t('basket.pick.question')} footer={footer}>
      <TaskCard
        key={task.id}
        task={task}
        tag={<Tag icon="sparkles" label={t(`basket.pick.reasons.${reasonToPick(task, energy)}`)} />}
      />
    </Sheet>
  );
}

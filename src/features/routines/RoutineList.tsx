import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useAppSelector } from '../../store/hooks';
import type { Routine } from '../../types/routine';
import { RoutineCard } from './RoutineCard';
import { selectRoutines } from './selectors';

const toCard = (routine: Routine) => <RoutineCard key={routine.id} routine={routine} />;

export function RoutineList() {
  const { t } = useTranslation();
  const routines = useAppSelector(selectRoutines);
  if (routines.length === 0) {
    return <EmptyState title={t('routines.emptyTitle')} body={t('routines.emptyBody')} />;
  }

  const active = routines.filter((routine) => routine.active);
  const resting = routines.filter((routine) => !routine.active);
  return (
    <>
      <Text>{t('routines.intro')}</Text>
      {active.map(toCard)}
      {resting.length > 0 && <Section title={t('routines.resting')}>{resting.map(toCard)}</Section>}
    </>
  );
}

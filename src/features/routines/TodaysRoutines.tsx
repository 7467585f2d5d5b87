import { useTranslation } from 'react-i18next';
import { CardRows } from '../../components/Card';
import { Section } from '../../components/Section';
import { useAppSelector } from '../../store/hooks';
import { RoutineRow } from './RoutineRow';
import { selectTodaysRoutines } from './selectors';

export function TodaysRoutines() {
  const { t } = useTranslation();
  const routines = useAppSelector(selectTodaysRoutines);
  if (routines.length === 0) return null;
  return (
    <Section title={t('routines.title')}>
      <CardRows>
        {routines.map((routine) => (
          <RoutineRow key={routine.id} routine={routine} />
        ))}
      </CardRows>
    </Section>
  );
}

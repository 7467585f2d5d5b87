import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '../../components/Chip';
import { MinutesPicker } from '../../components/MinutesPicker';
import { Section } from '../../components/Section';
import { DURATION, EFFORTS } from '../../types/task';
import type { TaskForm } from './useTaskForm';

const USUAL_LENGTHS = [5, 15, 30, 45, 60, 90, 120, 240, 480];

type Props = Pick<TaskForm, 'values' | 'set'>;

export function LengthField({ values, set }: Props) {
  const { t } = useTranslation();
  return (
    <Section title={t('tasks.fields.length')}>
      <MinutesPicker
        value={values.durationMin}
        onChange={(durationMin) => set({ durationMin })}
        presets={USUAL_LENGTHS}
        min={DURATION.min}
        max={DURATION.max}
      />
    </Section>
  );
}

export function EffortField({ values, set }: Props) {
  const { t } = useTranslation();
  return (
    <Section title={t('tasks.fields.effort')}>
      <ChipRow>
        {EFFORTS.map((effort) => (
          <Chip
            key={effort}
            label={t(`tasks.efforts.${effort}`)}
            selected={effort === values.effort}
            onPress={() => set({ effort })}
          />
        ))}
      </ChipRow>
    </Section>
  );
}

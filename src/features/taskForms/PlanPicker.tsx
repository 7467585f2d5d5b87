import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '../../components/Chip';
import { Section } from '../../components/Section';
import { TimeChip } from '../../components/TimeChip';
import { useAppSelector, useFormats } from '../../store/hooks';
import { selectNow } from '../../store/selectors';
import type { Plan } from '../../types/task';
import type { Day, Time } from '../../types/time';
import { resolvePlan } from '../../utils/plannerDay';
import { SOMEDAY } from '../tasks/plan';
import { DayPicker } from './DayPicker';

type Props = {
  plan: Plan;
  onChange: (plan: Plan) => void;
  /** The time that the task had before it came back. */
  oldTime?: Time | null;
  offersBasket?: boolean;
};

export function PlanPicker({ plan, onChange, oldTime = null, offersBasket = false }: Props) {
  const { t } = useTranslation();
  const formats = useFormats();
  const now = useAppSelector(selectNow);
  const { date, startTime } = plan;
  const setDay = (day: Day | null) =>
    onChange(day ? resolvePlan({ date: day, startTime }, now) : SOMEDAY);
  const setTime = (time: Time | null) => onChange(resolvePlan({ date, startTime: time }, now));

  return (
    <>
      <DayPicker value={date} onChange={setDay} offersBasket={offersBasket} />
      <Section title={t('tasks.plan.time')}>
        <ChipRow>
          <Chip
            label={t('tasks.plan.anyTime')}
            selected={startTime === null}
            onPress={() => setTime(null)}
          />
          {oldTime && (
            <Chip
              label={t('tasks.plan.timeAgain', { time: formats.time(oldTime) })}
              selected={startTime === oldTime}
              onPress={() => setTime(oldTime)}
            />
          )}
          <TimeChip value={startTime === oldTime ? null : startTime} onChange={setTime} />
        </ChipRow>
      </Section>
    </>
  );
}

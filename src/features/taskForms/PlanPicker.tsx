import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '../../components/Chip';
import { Section } from '../../components/Section';
import { TimeChip } from '../../components/TimeChip';
import { useAppSelector, useFormats } from '../../store/hooks';
import { selectNow } from '../../store/selectors';
import type { Plan } from '../../types/task';
import type { Day, Time } from '../../types/time';
import { dayOfPlan, isStillAhead, notBefore, resolvePlan } from '../../utils/plannerDay';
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
  const { startTime } = plan;

  // Tomorrow at 01:00 is also Today at 01:00, so the day that was tapped says which was meant.
  const [tapped, setTapped] = useState<Day | null>(null);
  const day = tapped === plan.date ? notBefore(now.today, tapped) : dayOfPlan(plan, now);

  const planAt = (time: Time | null) => resolvePlan({ date: day, startTime: time }, now);
  const timeAgain = isStillAhead(planAt(oldTime), now) ? oldTime : null;

  function setDay(date: Day | null) {
    setTapped(date);
    onChange(date ? resolvePlan({ date, startTime }, now) : SOMEDAY);
  }

  return (
    <>
      <DayPicker value={day} onChange={setDay} offersBasket={offersBasket} />
      <Section title={t('tasks.plan.time')}>
        <ChipRow>
          <Chip
            label={t('time.anyTime')}
            selected={startTime === null}
            onPress={() => onChange(planAt(null))}
          />
          {timeAgain && (
            <Chip
              label={t('tasks.plan.timeAgain', { time: formats.time(timeAgain) })}
              selected={startTime === timeAgain}
              onPress={() => onChange(planAt(timeAgain))}
            />
          )}
          <TimeChip
            value={startTime === timeAgain ? null : startTime}
            onChange={(time) => onChange(planAt(time))}
          />
        </ChipRow>
      </Section>
    </>
  );
}

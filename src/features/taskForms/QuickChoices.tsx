import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Chip, ChipRow } from '../../components/Chip';
import { useAppSelector, useFormats } from '../../store/hooks';
import { selectToday } from '../../store/selectors';
import { formatDuration } from '../../utils/formats';
import { SOMEDAY } from '../tasks/plan';
import { PlanPicker } from './PlanPicker';
import { EffortField, LengthField } from './SizeFields';
import type { TaskForm } from './useTaskForm';

type Panel = 'plan' | 'length' | 'effort';

type Props = Pick<TaskForm, 'values' | 'set'> & { onMore: () => void };

/** Quick Add's two rows of chips. Each of the longer choices unfolds only when it is asked for. */
export function QuickChoices({ values, set, onMore }: Props) {
  const { t } = useTranslation();
  const formats = useFormats();
  const today = useAppSelector(selectToday);
  const [panel, setPanel] = useState<Panel | null>(null);
  const isAnyTimeToday = values.date === today && values.startTime === null;
  const hasOwnPlan = values.date !== null && !isAnyTimeToday;
  const length = formatDuration(values.durationMin);
  const effort = t(`tasks.efforts.${values.effort}`);

  function toggle(next: Panel) {
    Keyboard.dismiss();
    setPanel(next === panel ? null : next);
  }

  return (
    <>
      {panel === 'plan' ? (
        <PlanPicker plan={values} onChange={set} offersBasket />
      ) : (
        <ChipRow>
          <Chip
            label={t('tasks.plan.basket')}
            selected={values.date === null}
            onPress={() => set(SOMEDAY)}
          />
          <Chip
            label={t('time.today')}
            selected={isAnyTimeToday}
            onPress={() => set({ date: today, startTime: null })}
          />
          <Chip
            icon="calendar"
            label={hasOwnPlan ? formats.plan(values) : t('tasks.actions.plan')}
            selected={hasOwnPlan}
            onPress={() => toggle('plan')}
          />
        </ChipRow>
      )}
      <ChipRow>
        <Chip
          icon="clock"
          label={length}
          spokenLabel={t('tasks.quickAdd.length', { length })}
          onPress={() => toggle('length')}
        />
        <Chip
          icon="gauge"
          label={effort}
          spokenLabel={t('tasks.quickAdd.effort', { effort })}
          onPress={() => toggle('effort')}
        />
        <Chip icon="sliders" label={t('tasks.quickAdd.more')} onPress={onMore} />
      </ChipRow>
      {panel === 'length' && <LengthField values={values} set={set} />}
      {panel === 'effort' && <EffortField values={values} set={set} />}
    </>
  );
}

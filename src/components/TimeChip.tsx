import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../services/services';
import { useAppSelector, useFormats } from '../store/hooks';
import type { Time } from '../types/time';
import { toMinutes, toTime } from '../utils/times';
import { Chip } from './Chip';

function nextHourAfter(time: Time): Time {
  return toTime((Math.floor(toMinutes(time) / 60) + 1) * 60);
}

type Props = { value: Time | null; onChange: (time: Time) => void };

/** Shows the chosen time, if any, and opens the phone's own picker. */
export function TimeChip({ value, onChange }: Props) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { TimePicker } = useServices();
  const nextHour = useAppSelector((state) => nextHourAfter(state.now.time));
  const [picking, setPicking] = useState(false);

  function pick(time: Time) {
    setPicking(false);
    onChange(time);
  }

  return (
    <>
      <Chip
        icon="clock"
        label={value ? formats.time(value) : t('time.pick')}
        spokenLabel={value ? undefined : t('time.pickTitle')}
        selected={value !== null}
        onPress={() => setPicking(true)}
      />
      {picking && (
        <TimePicker initial={value ?? nextHour} onPick={pick} onCancel={() => setPicking(false)} />
      )}
    </>
  );
}

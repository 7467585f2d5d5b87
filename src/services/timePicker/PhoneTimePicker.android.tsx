import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { useAppSelector } from '../../store/hooks';
import { selectRegion } from '../../store/selectors';
import type { TimePickerProps } from '../services';
import { fromPickerValue, PICKER_ZONE, toPickerValue } from './pickerValue';

/** Android supplies a whole dialog. It is opened once: opening it again would reset its hands. */
export function PhoneTimePicker({ initial, onPick, onCancel }: TimePickerProps) {
  const { uses24HourClock } = useAppSelector(selectRegion);
  const open = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'time',
      is24Hour: uses24HourClock,
      timeZoneName: PICKER_ZONE,
      value: toPickerValue(initial),
      onValueChange: (_, picked) => onPick(fromPickerValue(picked)),
      onDismiss: onCancel,
    }),
  );
  useEffect(() => open(), []);
  return null;
}

import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppearance } from '../../components/appearance';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import type { TimePickerProps } from '../services';
import { fromPickerValue, PICKER_ZONE, toPickerValue } from './pickerValue';

/** iOS supplies only the wheels, so they sit in a dialog of ours. */
export function PhoneTimePicker({ initial, onPick, onCancel }: TimePickerProps) {
  const { t } = useTranslation();
  const { dark } = useAppearance();
  const [value, setValue] = useState(() => toPickerValue(initial));
  return (
    <Dialog title={t('time.pickTitle')} onDismiss={onCancel}>
      <DateTimePicker
        mode="time"
        display="spinner"
        themeVariant={dark ? 'dark' : 'light'}
        timeZoneName={PICKER_ZONE}
        value={value}
        onValueChange={(_, picked) => setValue(picked)}
        style={{ alignSelf: 'center' }}
      />
      <Button kind="main" label={t('time.set')} onPress={() => onPick(fromPickerValue(value))} />
      <Button kind="quiet" label={t('common.cancel')} onPress={onCancel} />
    </Dialog>
  );
}

import { useState } from 'react';
import { Button } from '../../src/components/Button';
import { Dialog } from '../../src/components/Dialog';
import { Field } from '../../src/components/Field';
import { t } from '../../src/i18n';
import type { TimePickerProps } from '../../src/services/services';
import { timeSchema } from '../../src/types/time';

export function TypedTimePicker({ initial, onPick, onCancel }: TimePickerProps) {
  const [text, setText] = useState(initial);
  return (
    <Dialog title={t('time.pickTitle')} onDismiss={onCancel}>
      <Field
        label="Time"
        placeholder="HH:mm"
        value={text}
        onChangeText={setText}
        selectTextOnFocus
      />
      <Button
        kind="main"
        label={t('time.set')}
        disabled={!timeSchema.safeParse(text).success}
        onPress={() => onPick(text)}
      />
      <Button kind="quiet" label={t('common.cancel')} onPress={onCancel} />
    </Dialog>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '../../components/Chip';
import { FormField } from '../../components/Field';
import { MinutesPicker } from '../../components/MinutesPicker';
import { SaveButton } from '../../components/SaveButton';
import { Section } from '../../components/Section';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useLeaveGuard } from '../../components/useLeaveGuard';
import { useSave } from '../../components/useSave';
import { DURATION, taskSchema, type Task } from '../../types/task';
import { makeGentle } from '../tasks/commands';
import { gentlePresets, type GentleVersion } from '../tasks/gentle';

const resolver = zodResolver(taskSchema.pick({ title: true, durationMin: true }));

type Props = { task: Task };

export function GentleForm({ task }: Props) {
  const { t } = useTranslation();
  const [presets] = useState(() => gentlePresets(task));
  const form = useForm<GentleVersion>({ defaultValues: presets[0], resolver });
  const title = useWatch({ control: form.control, name: 'title' });
  const { field: length } = useController({ control: form.control, name: 'durationMin' });
  const leave = useLeaveGuard(!presets.some((preset) => preset.title === title));
  const saving = useSave(form, (version) => makeGentle(task, version), leave);

  return (
    <Sheet
      above={t('tasks.gentle.question')}
      title={task.title}
      footer={<SaveButton label={t('tasks.gentle.save')} saving={saving} />}
    >
      <ChipRow>
        {presets.map((preset) => (
          <Chip
            key={preset.label}
            label={preset.label}
            selected={preset.title === title}
            onPress={() => form.reset(preset)}
          />
        ))}
      </ChipRow>
      <Section title={t('tasks.gentle.ownWords')}>
        <FormField control={form.control} name="title" label={t('tasks.fields.title')} />
        <MinutesPicker
          value={length.value}
          onChange={length.onChange}
          min={DURATION.min}
          max={task.durationMin}
        />
      </Section>
      <Text variant="detail">{t('tasks.gentle.reassurance')}</Text>
    </Sheet>
  );
}

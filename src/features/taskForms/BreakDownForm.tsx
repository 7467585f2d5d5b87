import { zodResolver } from '@hookform/resolvers/zod';
import { useFieldArray, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '../../components/Button';
import { FormField } from '../../components/Field';
import { SaveButton } from '../../components/SaveButton';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useLeaveGuard } from '../../components/useLeaveGuard';
import { useSave } from '../../components/useSave';
import { t as translate } from '../../i18n';
import type { Task } from '../../types/task';
import { titleOrBlankSchema } from '../../types/text';
import { MOST_STEPS_AT_ONCE } from '../tasks/breakDown';
import { breakDown } from '../tasks/commands';

type Values = { steps: { title: string }[] };

const titlesIn = ({ steps }: Values) => steps.map((step) => step.title.trim()).filter(Boolean);

const schema = z
  .object({ steps: z.array(z.object({ title: titleOrBlankSchema })) })
  .refine((values) => titlesIn(values).length > 0, {
    message: translate('tasks.steps.needOne'),
    path: ['steps', 0, 'title'],
  });

type Props = { task: Task };

export function BreakDownForm({ task }: Props) {
  const { t } = useTranslation();
  const form = useForm<Values>({
    defaultValues: { steps: [{ title: '' }, { title: '' }] },
    resolver: zodResolver(schema),
  });
  const { fields, append } = useFieldArray({ control: form.control, name: 'steps' });
  const steps = useWatch({ control: form.control, name: 'steps' });
  const leave = useLeaveGuard(titlesIn({ steps }).length > 0);
  const saving = useSave(form, (values) => breakDown(task, titlesIn(values)), leave);
  const hasRoom = fields.length < MOST_STEPS_AT_ONCE;

  function goToStep(index: number) {
    if (index < fields.length) form.setFocus(`steps.${index}.title`);
    else if (hasRoom) append({ title: '' });
  }

  return (
    <Sheet
      above={t('tasks.steps.question')}
      title={task.title}
      footer={<SaveButton label={t('tasks.steps.save')} saving={saving} />}
    >
      {fields.map(({ id }, index) => (
        <FormField
          key={id}
          control={form.control}
          name={`steps.${index}.title`}
          label={t('tasks.steps.step', { number: index + 1 })}
          placeholder={t(index === 0 ? 'tasks.steps.firstHint' : 'tasks.steps.nextHint')}
          autoFocus={index === 0}
          returnKeyType="next"
          blurOnSubmit={false}
          onSubmitEditing={() => goToStep(index + 1)}
        />
      ))}
      {hasRoom ? (
        <Button
          kind="link"
          icon="plus"
          label={t('tasks.steps.another')}
          onPress={() => goToStep(fields.length)}
        />
      ) : (
        <Text variant="detail">{t('tasks.steps.plenty')}</Text>
      )}
    </Sheet>
  );
}

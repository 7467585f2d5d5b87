import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FormField } from '../../components/Field';
import { PageHeader } from '../../components/Header';
import { Page } from '../../components/Page';
import { SaveButton } from '../../components/SaveButton';
import { SwitchRow } from '../../components/SwitchRow';
import { useLeaveGuard } from '../../components/useLeaveGuard';
import { useRun } from '../../components/useRun';
import { useSave } from '../../components/useSave';
import { routineFieldsSchema, type Routine, type RoutineFields } from '../../types/routine';
import { addRoutine, deleteRoutine, editRoutine } from './commands';
import { BLANK_FIELDS, toFields } from './fields';
import { ScheduleFields } from './ScheduleFields';

type Props = {
  /** The routine being edited, unless it is a new one. */
  routine?: Routine;
};

export function RoutineEditor({ routine }: Props) {
  const { t } = useTranslation();
  const run = useRun();
  const form = useForm<RoutineFields>({
    defaultValues: routine ? toFields(routine) : BLANK_FIELDS,
    resolver: zodResolver(routineFieldsSchema),
  });
  const { field: active } = useController({ control: form.control, name: 'active' });
  const leave = useLeaveGuard(form.formState.isDirty);
  const saving = useSave(
    form,
    (fields) => (routine ? editRoutine(routine, fields) : addRoutine(fields)),
    leave,
  );

  return (
    <Page
      header={
        <PageHeader
          leave="close"
          title={t(routine ? 'routines.editor.editTitle' : 'routines.add')}
        />
      }
      footer={<SaveButton label={t('common.save')} saving={saving} />}
    >
      <FormField
        control={form.control}
        name="title"
        label={t('routines.editor.title')}
        placeholder={t('routines.editor.titleHint')}
        look="underlined"
        autoFocus={!routine}
        returnKeyType="done"
      />
      <ScheduleFields control={form.control} />
      <Card>
        <SwitchRow
          icon={active.value ? 'repeat' : 'moon'}
          title={t('routines.editor.active')}
          detail={t(active.value ? 'routines.editor.activeHint' : 'routines.editor.restingHint')}
          value={active.value}
          onChange={active.onChange}
        />
      </Card>
      {routine && (
        <Button
          kind="careful"
          icon="trash"
          label={t('routines.editor.delete')}
          onPress={() => run(deleteRoutine(routine), leave)}
        />
      )}
    </Page>
  );
}

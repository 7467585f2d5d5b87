import { useTranslation } from 'react-i18next';
import { FormField } from '../components/Field';
import { SaveButton } from '../components/SaveButton';
import { Sheet } from '../components/Sheet';
import { useLeaveGuard } from '../components/useLeaveGuard';
import { useSave } from '../components/useSave';
import { QuickChoices } from '../features/taskForms/QuickChoices';
import { useTaskForm } from '../features/taskForms/useTaskForm';
import { addTask } from '../features/tasks/commands';
import { BLANK_FIELDS } from '../features/tasks/create';
import { useAppSelector, useFormats } from '../store/hooks';
import { selectNow } from '../store/selectors';
import type { ScreenProps } from '../types/routes';
import type { TaskFields } from '../types/task';
import { dayOfPlan } from '../utils/plannerDay';

export function QuickAddSheet({ navigation, route }: ScreenProps<'QuickAdd'>) {
  const { t } = useTranslation();
  const formats = useFormats();
  const now = useAppSelector(selectNow);
  const { form, values, set } = useTaskForm({ ...BLANK_FIELDS, ...route.params });
  useLeaveGuard(values.title.trim() !== '');

  // The next task goes to the same day, and keeps any letters that were typed during the save.
  function getReadyForNext(saved: TaskFields) {
    const title = form.getValues('title').replace(saved.title, '').trimStart();
    form.reset({ ...BLANK_FIELDS, title, date: dayOfPlan(saved, now) });
  }
  const saving = useSave(form, addTask, getReadyForNext);
  const day = dayOfPlan(values, now);
  const addLabel = day
    ? t('tasks.quickAdd.addToDay', { day: formats.day(day) })
    : t('tasks.quickAdd.addToBasket');

  return (
    <Sheet
      title={t('tasks.quickAdd.title')}
      footer={<SaveButton label={addLabel} saving={saving} />}
    >
      <FormField
        control={form.control}
        name="title"
        label={t('tasks.fields.title')}
        placeholder={t('tasks.fields.titleHint')}
        look="underlined"
        autoFocus
        returnKeyType="done"
        blurOnSubmit={false}
        onSubmitEditing={saving.save}
      />
      <QuickChoices
        values={values}
        set={set}
        onMore={() => navigation.replace('NewTask', { draft: values })}
      />
    </Sheet>
  );
}

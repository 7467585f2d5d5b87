import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { taskFieldsSchema, type Plan, type TaskFields } from '../../types/task';
import type { TaskEdits } from '../tasks/edit';

/** The form behind Quick Add and the editor. */
export function useTaskForm(initial: TaskFields) {
  const form = useForm<TaskFields>({
    defaultValues: initial,
    resolver: zodResolver(taskFieldsSchema),
  });
  const values = useWatch({ control: form.control }) as TaskFields;
  const { dirtyFields, isDirty } = form.formState;
  const isPlanDirty = dirtyFields.date || dirtyFields.startTime || dirtyFields.reminderOn;

  function set(changes: Partial<TaskFields>) {
    for (const [name, value] of Object.entries(changes)) {
      form.setValue(name as keyof TaskFields, value, { shouldDirty: true });
    }
  }

  /** Those of the checked values that differ from the ones the form opened with. */
  function editsIn({ date, startTime, ...fields }: TaskFields): TaskEdits {
    const edits = Object.fromEntries(
      Object.entries(fields).filter(([name]) => dirtyFields[name as keyof TaskFields]),
    );
    const plan: Plan = { date, startTime };
    return isPlanDirty ? { ...edits, plan, reminderOn: fields.reminderOn } : edits;
  }

  return { form, values, isDirty, isPlanDirty, set, editsIn };
}

export type TaskForm = ReturnType<typeof useTaskForm>;

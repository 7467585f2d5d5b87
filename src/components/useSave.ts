import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useAppDispatch } from '../store/hooks';
import type { Command } from '../store/store';
import { useNotify } from './notices';
import { runAndTell } from './useRun';

export type Saving = { save: () => void; notSaved: boolean };

/** How a form runs a command: checked first, once for a double tap, and with its input kept if it fails. */
export function useSave<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  toCommand: (values: Values) => Command,
  onSaved: (values: Values) => void,
): Saving {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const notify = useNotify();
  const busy = useRef(false);
  const [notSaved, setNotSaved] = useState(false);

  async function write(values: Values) {
    try {
      await runAndTell(toCommand(values), dispatch, notify);
    } catch {
      setNotSaved(true);
      return;
    }
    setNotSaved(false);
    onSaved(values);
  }

  async function save() {
    if (busy.current || !navigation.isFocused()) return;
    busy.current = true;
    await form.handleSubmit(write)();
    busy.current = false;
  }

  return { save, notSaved };
}

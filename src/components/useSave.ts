import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useAppDispatch } from '../store/hooks';
import type { Command } from '../store/store';
import { useNotify } from './notices';
import { useOneAtATime } from './useOneAtATime';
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

  const save = useOneAtATime(async () => {
    // The keyboard could hide a message about what is wrong.
    if (navigation.isFocused()) await form.handleSubmit(write, Keyboard.dismiss)();
  });

  return { save, notSaved };
}

import { useCallback } from 'react';
import { t } from '../i18n';
import { useAppDispatch } from '../store/hooks';
import type { Command, Dispatch } from '../store/store';
import { useNotify, type Notice } from './notices';

type Notify = (notice: Notice) => void;

/** Runs a command and tells the user its outcome, with Undo if it has one. */
export async function runAndTell(
  command: Command,
  dispatch: Dispatch,
  notify: Notify,
): Promise<void> {
  const outcome = await dispatch<ReturnType<Command>>(command);
  if (!outcome) return;
  const { message, undo } = outcome;
  notify({
    message,
    action: undo && { label: t('common.undo'), run: () => runOrOfferRetry(undo, dispatch, notify) },
  });
}

async function runOrOfferRetry(
  command: Command,
  dispatch: Dispatch,
  notify: Notify,
  onSaved?: () => void,
): Promise<void> {
  const retry = () => runOrOfferRetry(command, dispatch, notify, onSaved);
  await runAndTell(command, dispatch, notify).then(onSaved, () =>
    notify({
      message: t('common.notSaved'),
      action: { label: t('common.tryAgain'), run: retry },
      lasting: true,
    }),
  );
}

/** How a tap runs a command. `onSaved` follows once it has gone through, on a retry too. */
export function useRun() {
  const dispatch = useAppDispatch();
  const notify = useNotify();
  return useCallback(
    (command: Command, onSaved?: () => void) => runOrOfferRetry(command, dispatch, notify, onSaved),
    [dispatch, notify],
  );
}

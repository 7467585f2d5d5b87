import { usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useNotify } from '../../components/notices';
import { runAndTell } from '../../components/useRun';
import { useAppDispatch } from '../../store/hooks';
import type { Command } from '../../store/store';
import { useAttempt } from './useAttempt';

const stay = () => undefined;

/**
 * Runs Restore or Erase from its dialog, which stays open until the work has gone through.
 * `useRun` would leave a retry in the notice bar, one stray tap away from replacing everything.
 */
export function useRewrite(command: Command, onClose: () => void) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const notify = useNotify();
  const attempt = useAttempt(async () => {
    await runAndTell(command, dispatch, notify);
    onClose();
  }, t('backup.notRewritten'));
  usePreventRemove(attempt.busy, stay);
  return { ...attempt, close: attempt.busy ? stay : onClose };
}

export type Rewrite = ReturnType<typeof useRewrite>;

import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useNotify } from '../../components/notices';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { syncStopExplained } from '../../store/syncStop';

export function useSyncExplanation(): void {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const notify = useNotify();
  const reason = useAppSelector((state) => state.syncStop);

  useEffect(() => {
    if (reason === null) return;
    notify({ message: t(`reminders.stopped.${reason}`), lasting: true });
    dispatch(syncStopExplained());
  }, [dispatch, notify, reason, t]);
}

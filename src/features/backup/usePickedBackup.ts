import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../store/hooks';
import type { Backup } from '../../types/backup';
import { pickBackup } from './commands';
import { useAttempt } from './useAttempt';

export function usePickedBackup() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [backup, setBackup] = useState<Backup | null>(null);
  const picking = useAttempt(
    () => dispatch(pickBackup()).then(setBackup),
    t('backup.refused.unread'),
  );
  return { backup, picking, putDown: () => setBackup(null) };
}

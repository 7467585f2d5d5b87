import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../store/hooks';
import { exportBackup } from './commands';
import { useAttempt, type Attempt } from './useAttempt';

export function useExport(): Attempt {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return useAttempt(() => dispatch(exportBackup()), t('backup.export.notMade'));
}

import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Hint } from '../../components/Hint';
import { RestoreDialog } from './RestoreDialog';
import { usePickedBackup } from './usePickedBackup';

/** Restore, for a new phone that has not got as far as Settings. */
export function HaveBackupButton() {
  const { t } = useTranslation();
  const { backup, picking, putDown } = usePickedBackup();
  return (
    <>
      <Button
        kind="link"
        label={t('welcome.haveBackup')}
        disabled={picking.busy}
        onPress={picking.start}
      />
      {picking.problem !== null && <Hint announced>{picking.problem}</Hint>}
      {backup && <RestoreDialog backup={backup} onClose={putDown} />}
    </>
  );
}

import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { Hint } from '../../components/Hint';
import { Text } from '../../components/Text';
import { useAppSelector, useFormats } from '../../store/hooks';
import type { Backup } from '../../types/backup';
import { BackupContents } from './BackupContents';
import { restoreBackup } from './commands';
import { useRewrite } from './useRewrite';

type Props = { backup: Backup; onClose: () => void };

export function RestoreDialog({ backup, onClose }: Props) {
  const { t } = useTranslation();
  const day = useFormats().dayInSentence(backup.exportedOn);
  const settings = useAppSelector((state) => state.settings);
  const stopsSync = [settings, ...backup.tables.settings].some(
    ({ remindersSync }) => remindersSync,
  );
  const { start, busy, problem, close } = useRewrite(restoreBackup(backup), onClose);

  return (
    <Dialog
      title={t('backup.restore.question')}
      body={t('backup.restore.made', { day })}
      onDismiss={close}
    >
      <BackupContents records={backup.tables} />
      <Text style={styles.warning}>{t('backup.restore.replaces')}</Text>
      {stopsSync && <Hint icon="bell">{t('backup.restore.stopsSync')}</Hint>}
      {problem !== null && <Hint announced>{problem}</Hint>}
      <Button
        kind="careful"
        label={t(busy ? 'backup.restore.restoring' : 'backup.restore.yes')}
        disabled={busy}
        onPress={start}
      />
      <Button kind="main" label={t('backup.keep')} disabled={busy} onPress={close} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  warning: { marginVertical: 8 },
});

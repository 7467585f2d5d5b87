import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Dialog } from '../../components/Dialog';
import { Hint } from '../../components/Hint';
import { Text } from '../../components/Text';
import { useAppSelector, useFormats } from '../../store/hooks';
import type { Backup } from '../../types/backup';
import { BackupContents } from './BackupContents';
import { restoreBackup } from './commands';
import { ExportFirst } from './ExportFirst';
import { RewriteButtons } from './RewriteButtons';
import { useExport } from './useExport';
import { useRewrite } from './useRewrite';

type Props = { backup: Backup; onClose: () => void };

export function RestoreDialog({ backup, onClose }: Props) {
  const { t } = useTranslation();
  const day = useFormats().dayInSentence(backup.exportedOn);
  const settings = useAppSelector((state) => state.settings);
  const stopsSync = [settings, ...backup.tables.settings].some(
    ({ remindersSync }) => remindersSync,
  );
  const exporting = useExport();
  const rewrite = useRewrite(restoreBackup(backup), onClose);

  return (
    <Dialog
      title={t('backup.restore.question')}
      body={t('backup.restore.made', { day })}
      onDismiss={rewrite.close}
    >
      <BackupContents records={backup.tables} />
      {settings.welcomed && <Text style={styles.warning}>{t('backup.restore.replaces')}</Text>}
      {stopsSync && <Hint icon="bell">{t('backup.restore.stopsSync')}</Hint>}
      {settings.welcomed && <ExportFirst exporting={exporting} disabled={rewrite.busy} />}
      <RewriteButtons
        action="restore"
        rewrite={rewrite}
        disabled={exporting.busy}
        nothingToLose={!settings.welcomed}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  warning: { marginVertical: 8 },
});

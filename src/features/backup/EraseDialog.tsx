import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Dialog } from '../../components/Dialog';
import { Hint } from '../../components/Hint';
import { SwitchRow } from '../../components/SwitchRow';
import { eraseEverything } from './commands';
import { useExport } from './useExport';
import { useRewrite } from './useRewrite';

type Props = { onClose: () => void };

export function EraseDialog({ onClose }: Props) {
  const { t } = useTranslation();
  // Without the switch, a double tap could open the dialog and erase in one go.
  const [sure, setSure] = useState(false);
  const exporting = useExport();
  const { start, busy, problem, close } = useRewrite(eraseEverything(), onClose);

  return (
    <Dialog title={t('backup.erase.question')} body={t('backup.erase.body')} onDismiss={close}>
      <Button
        icon="share"
        label={t(exporting.busy ? 'backup.export.busy' : 'backup.erase.exportFirst')}
        disabled={busy || exporting.busy}
        onPress={exporting.start}
      />
      {exporting.problem !== null && <Hint announced>{exporting.problem}</Hint>}
      <Card>
        <SwitchRow
          icon="eraser"
          title={t('backup.erase.sure')}
          value={sure}
          disabled={busy}
          onChange={setSure}
        />
      </Card>
      {problem !== null && <Hint announced>{problem}</Hint>}
      <Button
        kind="careful"
        label={t(busy ? 'backup.erase.erasing' : 'backup.erase.yes')}
        disabled={!sure || busy || exporting.busy}
        onPress={start}
      />
      <Button kind="main" label={t('backup.keep')} disabled={busy} onPress={close} />
    </Dialog>
  );
}

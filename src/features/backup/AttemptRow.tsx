import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Row';
import { Spinner } from './Spinner';
import type { Attempt } from './useAttempt';

type Props = { action: 'export' | 'restore'; icon: IconName; attempt: Attempt };

/** Starts an attempt, shows that it is under way, and explains it if it goes wrong. */
export function AttemptRow({ action, icon, attempt: { start, busy, problem, dismiss } }: Props) {
  const { t } = useTranslation();
  return (
    <>
      <Row
        title={t(`backup.${action}.title`)}
        detail={t(`backup.${action}.${busy ? 'busy' : 'detail'}`)}
        aria-busy={busy}
        leading={<IconTile icon={icon} />}
        trailing={busy && <Spinner />}
        onPress={start}
      />
      {problem !== null && (
        <Dialog title={t(`backup.${action}.problem`)} body={problem} onDismiss={dismiss}>
          <Button label={t(`backup.${action}.again`)} onPress={start} />
          <Button kind="main" label={t('common.close')} onPress={dismiss} />
        </Dialog>
      )}
    </>
  );
}

import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Hint } from '../../components/Hint';
import { useServices } from '../../services/services';

type Props = { children: string };

/** After a refusal the phone will not ask again, so this leads to where it can be changed. */
export function PermissionHint({ children }: Props) {
  const { t } = useTranslation();
  const { notifications } = useServices();
  return (
    <>
      <Hint announced>{children}</Hint>
      <Button
        icon="settings"
        label={t('common.openSettings')}
        onPress={notifications.openSettings}
      />
    </>
  );
}

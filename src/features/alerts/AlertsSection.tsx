import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CardRows } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { Tag } from '../../components/Tag';
import { useServices } from '../../services/services';
import { useAppDispatch } from '../../store/hooks';
import { askForAlerts } from './commands';
import { PermissionHint } from './PermissionHint';
import { usePhoneAnswer } from './usePhoneAnswer';

export function AlertsSection() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { notifications } = useServices();
  const { answer: access, askAgain } = usePhoneAnswer(notifications.access);
  const [refused, setRefused] = useState(false);
  const state = access === 'none' ? 'off' : 'on';

  async function allow() {
    setRefused(!(await dispatch(askForAlerts())));
    askAgain();
  }

  return (
    <Section title={t('alerts.section')}>
      <CardRows>
        <Row
          title={t('alerts.notifications')}
          detail={t(`alerts.${state}Detail`)}
          aria-valuetext={access && t(`alerts.${state}`)}
          leading={<IconTile icon="bell" />}
          trailing={
            access && <Tag label={t(`alerts.${state}`)} tone={state === 'on' ? 'accent' : 'warm'} />
          }
          onPress={state === 'on' ? notifications.openSettings : allow}
        />
        {access === 'approximate' && (
          <Row
            title={t('alerts.exactTitle')}
            detail={t('alerts.exactDetail')}
            leading={<IconTile icon="clock" tone="warm" />}
            trailing={<Icon name="chevronRight" colour="soft" />}
            onPress={notifications.openExactAlarmSettings}
          />
        )}
      </CardRows>
      {refused && state === 'off' && <PermissionHint>{t('alerts.refused')}</PermissionHint>}
    </Section>
  );
}

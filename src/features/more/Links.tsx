import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { CardRows } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Row';
import { useAppSelector } from '../../store/hooks';
import { describeCheckIn } from '../checkIn/describeCheckIn';
import { selectTodaysCheckIn } from '../checkIn/selectors';

export function Links() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const checkIn = useAppSelector(selectTodaysCheckIn);
  const chevron = <Icon name="chevronRight" colour="soft" />;
  return (
    <CardRows>
      <Row
        title={t('more.checkIn')}
        detail={checkIn ? describeCheckIn(checkIn) : t('more.notCheckedIn')}
        leading={<IconTile icon="battery" />}
        trailing={chevron}
        onPress={() => navigation.navigate('CheckIn')}
      />
      <Row
        title={t('more.settings')}
        detail={t('more.settingsDetail')}
        leading={<IconTile icon="settings" />}
        trailing={chevron}
        onPress={() => navigation.navigate('Settings')}
      />
    </CardRows>
  );
}

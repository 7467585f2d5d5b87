import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Row';
import { useAppSelector } from '../../store/hooks';
import { selectIsEvening, selectTodaysReflection } from './selectors';

export function ReflectInvitation() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isEvening = useAppSelector(selectIsEvening);
  const wording = useAppSelector(selectTodaysReflection) ? 'again' : 'fresh';
  if (!isEvening) return null;
  return (
    <Card>
      <Row
        title={t(`reflect.invitation.${wording}.title`)}
        detail={t(`reflect.invitation.${wording}.detail`)}
        leading={<IconTile icon="moon" />}
        trailing={<Icon name="chevronRight" colour="soft" />}
        onPress={() => navigation.navigate('Reflect')}
      />
    </Card>
  );
}

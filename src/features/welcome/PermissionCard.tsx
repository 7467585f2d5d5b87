import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Hint } from '../../components/Hint';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { useRun } from '../../components/useRun';
import type { Thunk } from '../../store/store';
import { metrics } from '../../theme';

type Props = { name: 'alerts' | 'reminders'; icon: IconName; request: () => Thunk<boolean> };

/** Says what a permission is for. The phone asks only once its button is tapped. */
export function PermissionCard({ name, icon, request }: Props) {
  const { t } = useTranslation();
  const run = useRun();
  const [answer, setAnswer] = useState<'allowed' | 'refused'>();

  const ask: Thunk = async (dispatch) => {
    setAnswer((await dispatch(request())) ? 'allowed' : 'refused');
  };

  return (
    <Card padded>
      <View style={styles.heading}>
        <IconTile icon={icon} />
        <Text variant="button" role="heading">
          {t(`welcome.permissions.${name}.title`)}
        </Text>
      </View>
      <Text>{t(`welcome.permissions.${name}.body`)}</Text>
      {answer ? (
        <Hint announced icon={answer === 'allowed' ? 'check' : 'feather'}>
          {t(`welcome.permissions.${name}.${answer}`)}
        </Hint>
      ) : (
        <Button label={t(`welcome.permissions.${name}.ask`)} onPress={() => run(ask)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', flexDirection: 'row', gap: metrics.gap },
});

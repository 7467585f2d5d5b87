import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useIsTextLarge } from '../../components/useIsTextLarge';
import type { Routine } from '../../types/routine';
import { useScheduleWords } from './useScheduleWords';

type Props = { routine: Routine };

export function RoutineCard({ routine }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const stacked = useIsTextLarge();
  const schedule = useScheduleWords(routine);
  const count = routine.showUpCount;
  return (
    <Card style={styles.card}>
      <Row
        title={routine.title}
        detail={schedule}
        aria-valuetext={t('routines.total', { count })}
        onPress={() => navigation.navigate('RoutineEditor', { routineId: routine.id })}
        leading={<IconTile icon={routine.active ? 'repeat' : 'moon'} />}
        trailing={
          <View style={!stacked && styles.total}>
            <Text variant="heading" role="none">
              {count}
            </Text>
            <Text variant="detail" style={!stacked && styles.caption}>
              {t('routines.shownUp', { count })}
            </Text>
          </View>
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 6 },
  total: { alignItems: 'flex-end', maxWidth: '32%' },
  caption: { textAlign: 'right' },
});

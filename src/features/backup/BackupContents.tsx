import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Hint } from '../../components/Hint';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useAppSelector } from '../../store/hooks';
import { selectRegion } from '../../store/selectors';
import type { AllRecords } from '../../types/backup';
import { isOpen } from '../tasks/taskIndex';

function countRecords({ tasks, routines, checkIns, reflections, focusSessions }: AllRecords) {
  const open = tasks.filter(isOpen).length;
  const kept = routines.filter((routine) => routine.deletedAt === null);
  return [
    { kind: 'openTasks', icon: 'basket', count: open },
    { kind: 'finishedTasks', icon: 'check', count: tasks.length - open },
    { kind: 'routines', icon: 'repeat', count: kept.length },
    { kind: 'checkIns', icon: 'smile', count: checkIns.length },
    { kind: 'reflections', icon: 'moon', count: reflections.length },
    { kind: 'focusSessions', icon: 'timer', count: focusSessions.length },
  ] as const;
}

type Props = { records: AllRecords };

export function BackupContents({ records }: Props) {
  const { t } = useTranslation();
  const { locale } = useAppSelector(selectRegion);
  const lines = countRecords(records).filter(({ count }) => count > 0);
  if (lines.length === 0) return <Hint>{t('backup.contents.nothing')}</Hint>;

  return (
    <Card padded>
      {lines.map(({ kind, icon, count }) => (
        <View key={kind} style={styles.line}>
          <Icon name={icon} />
          <Text variant="row">
            {t(`backup.contents.${kind}`, { count, total: count.toLocaleString(locale) })}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: 'center', flexDirection: 'row', gap: 10 },
});

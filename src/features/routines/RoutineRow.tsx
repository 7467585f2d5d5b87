import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { Checkbox, StatusTag } from '../../components/StatusMark';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { useIsTextLarge } from '../../components/useIsTextLarge';
import { useRun } from '../../components/useRun';
import { useAppSelector, useFormats } from '../../store/hooks';
import type { Routine } from '../../types/routine';
import { joinDetails } from '../../utils/formats';
import { logRoutine, reopenRoutine } from './commands';
import { entryOn } from './schedule';

type Props = { routine: Routine };

/** A routine on Today: a checkbox for done, a chip for tried, and its words, which open its editor. */
export function RoutineRow({ routine }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formats = useFormats();
  const stacked = useIsTextLarge();
  const run = useRun();
  const entry = useAppSelector((state) => entryOn(routine, state.routineEntries, state.now.today));
  const { id, title, timeOfDay, showUpCount: count } = routine;
  const details = joinDetails(
    timeOfDay && formats.time(timeOfDay),
    count > 0 && t('routines.total', { count }),
  );

  return (
    <View style={styles.row}>
      <Checkbox
        status={entry?.status ?? 'open'}
        label={title}
        onPress={() => run(entry ? reopenRoutine(routine, entry) : logRoutine(routine, 'done'))}
      />
      <View style={stacked ? styles.stacked : styles.inLine}>
        <Tappable
          label={title}
          aria-valuetext={details}
          onPress={() => navigation.navigate('RoutineEditor', { routineId: id })}
          style={!stacked && styles.words}
        >
          <Text variant="row">{title}</Text>
          {details ? <Text variant="detail">{details}</Text> : null}
        </Tappable>
        {entry ? (
          <StatusTag status={entry.status} />
        ) : (
          <Chip
            icon="sprout"
            label={t('routines.try')}
            spokenLabel={t('routines.tryNamed', { title })}
            onPress={() => run(logRoutine(routine, 'tried'))}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: 3, padding: 7, paddingRight: 12 },
  inLine: { alignItems: 'center', flex: 1, flexDirection: 'row', gap: 8 },
  stacked: { alignItems: 'flex-start', flex: 1, gap: 4 },
  words: { flex: 1 },
});

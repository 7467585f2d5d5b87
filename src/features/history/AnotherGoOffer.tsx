import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { Tag } from '../../components/Tag';
import { useRun } from '../../components/useRun';
import { useAppSelector } from '../../store/hooks';
import type { Task } from '../../types/task';
import { freshCopyOf, isOpenAgain } from '../basket/anotherGo';
import { haveAnotherGo } from '../basket/commands';
import { selectTasks } from '../tasks/selectors';

type Props = { task: Task; parentTitle?: string };

/** The offer rests while the task is open again, so that it is not added twice. */
export function AnotherGoOffer({ task, parentTitle }: Props) {
  const { t } = useTranslation();
  const run = useRun();
  const tasks = useAppSelector(selectTasks);
  const copy = freshCopyOf(task, parentTitle);
  return (
    <View style={styles.offer}>
      {isOpenAgain(tasks, copy) ? (
        <Tag icon="rotateCcw" label={t('history.openAgain')} />
      ) : (
        <Chip
          icon="rotateCcw"
          label={t('basket.offers.yes')}
          spokenLabel={t('basket.offers.yesTo', { title: copy.title })}
          onPress={() => run(haveAnotherGo(task, parentTitle))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  offer: { alignItems: 'flex-start', paddingBottom: 12, paddingLeft: 54, paddingRight: 16 },
});

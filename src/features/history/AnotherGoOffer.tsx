import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { Tag } from '../../components/Tag';
import { useRun } from '../../components/useRun';
import { useAppSelector } from '../../store/hooks';
import type { Task } from '../../types/task';
import { freshCopyOf } from '../basket/anotherGo';
import { haveAnotherGo } from '../basket/commands';

type Props = { task: Task };

/** The offer rests while the task is open again, so that it is not added twice. */
export function AnotherGoOffer({ task }: Props) {
  const { t } = useTranslation();
  const run = useRun();
  const { title } = freshCopyOf(task);
  const isOpenAgain = useAppSelector((state) =>
    state.tasks.some((other) => other.status === 'open' && other.title === title),
  );
  return (
    <View style={styles.offer}>
      {isOpenAgain ? (
        <Tag icon="rotateCcw" label={t('history.openAgain')} />
      ) : (
        <Chip
          icon="rotateCcw"
          label={t('basket.offers.yes')}
          spokenLabel={t('basket.offers.yesTo', { title })}
          onPress={() => run(haveAnotherGo(task))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  offer: { alignItems: 'flex-start', paddingBottom: 12, paddingLeft: 54, paddingRight: 16 },
});

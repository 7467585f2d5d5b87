import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipRow } from '../../components/Chip';
import { Row } from '../../components/Row';
import { StatusMark } from '../../components/StatusMark';
import { useRun } from '../../components/useRun';
import { useAppSelector } from '../../store/hooks';
import type { Task } from '../../types/task';
import { selectTask } from '../tasks/selectors';
import { freshCopyOf } from './anotherGo';
import { callItEnough, haveAnotherGo } from './commands';

type Props = { task: Task };

export const OfferRow = memo(function OfferRow({ task }: Props) {
  const { t } = useTranslation();
  const run = useRun();
  const parentTitle = useAppSelector((state) => selectTask(state, task.parentId)?.title);
  const { title } = freshCopyOf(task, parentTitle);
  return (
    <View>
      <Row
        title={title}
        detail={t(task.status === 'tried' ? 'basket.offers.tried' : 'basket.offers.gentle')}
        leading={<StatusMark status={task.status} />}
      />
      <View style={styles.answers}>
        <ChipRow>
          <Chip
            icon="rotateCcw"
            label={t('basket.offers.yes')}
            spokenLabel={t('basket.offers.yesTo', { title })}
            onPress={() => run(haveAnotherGo(task, parentTitle))}
          />
          <Chip
            label={t('basket.offers.no')}
            spokenLabel={t('basket.offers.noTo', { title })}
            onPress={() => run(callItEnough(task))}
          />
        </ChipRow>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  answers: { paddingBottom: 12, paddingLeft: 54, paddingRight: 12 },
});

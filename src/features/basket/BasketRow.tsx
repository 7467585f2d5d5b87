import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { themedStyles } from '../../components/appearance';
import { Icon } from '../../components/Icon';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { useRun } from '../../components/useRun';
import { useAppSelector, useFormats } from '../../store/hooks';
import { selectToday } from '../../store/selectors';
import type { Task } from '../../types/task';
import { keepsComingBack } from '../rollover/rollover';
import { moveToToday } from '../tasks/commands';
import { TaskFamily } from '../tasks/TaskFamily';
import { Liftable } from './drag/Liftable';

function TodayButton({ task }: { task: Task }) {
  const { t } = useTranslation();
  const run = useRun();
  return (
    <Tappable
      label={t('basket.moveToToday', { title: task.title })}
      onPress={() => run(moveToToday([task]))}
    >
      <View style={useStyles().pill}>
        <Icon name="sun" size={15} />
        <Text variant="tag" colour="accent">
          {t('time.today')}
        </Text>
      </View>
    </Tappable>
  );
}

function SmallerInvitation({ task }: { task: Task }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Tappable
      label={t('basket.smaller.question')}
      accessibilityHint={task.title}
      onPress={() => navigation.navigate('MakeSmaller', { taskId: task.id })}
      style={useStyles().invitation}
    >
      <Text variant="tag" colour="accent">
        {t('basket.smaller.question')}
      </Text>
    </Tappable>
  );
}

type Props = { task: Task; startsUnfolded: boolean };

export const BasketRow = memo(function BasketRow({ task, startsUnfolded }: Props) {
  const formats = useFormats();
  const today = useAppSelector(selectToday);
  const hasDayAhead = task.date !== null && task.date >= today;
  return (
    <TaskFamily
      task={task}
      when={hasDayAhead ? formats.plan(task) : undefined}
      trailing={
        task.date !== today && task.startTime === null ? <TodayButton task={task} /> : undefined
      }
      footnote={keepsComingBack(task) ? <SmallerInvitation task={task} /> : undefined}
      startsUnfolded={startsUnfolded}
      Gesture={Liftable}
    />
  );
});

const useStyles = themedStyles((colours) => ({
  pill: {
    alignItems: 'center',
    backgroundColor: colours.wash,
    borderRadius: 18,
    flexDirection: 'row',
    gap: 4,
    minHeight: 36,
    paddingHorizontal: 12,
  },
  invitation: { alignSelf: 'flex-start', marginLeft: 54, marginTop: -20 },
}));

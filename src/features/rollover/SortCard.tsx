import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { themedStyles } from '../../components/appearance';
import { Chip } from '../../components/Chip';
import { Tag } from '../../components/Tag';
import { useRun } from '../../components/useRun';
import { useAppSelector, useFormats } from '../../store/hooks';
import { selectNow } from '../../store/selectors';
import type { Task } from '../../types/task';
import { planTasks } from '../tasks/commands';
import { TaskCard } from '../tasks/TaskCard';
import { sameTimeToday } from './bringBack';
import { markDoneAlready } from './commands';

type Props = { task: Task; isLast: boolean };

/** The returned task on top of the deck. */
export function SortCard({ task, isLast }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const formats = useFormats();
  const run = useRun();
  const sameTime = sameTimeToday(task, useAppSelector(selectNow));

  return (
    <View style={styles.deck}>
      <TaskCard task={task} tag={<Tag icon="undo" label={t('basket.groups.cameBack')} />}>
        {sameTime?.startTime && (
          <Chip
            icon="clock"
            label={t('rollover.sort.sameTime', { time: formats.time(sameTime.startTime) })}
            onPress={() => run(planTasks([task], sameTime))}
          />
        )}
        <Chip
          icon="check"
          label={t('rollover.sort.didAlready')}
          onPress={() => run(markDoneAlready(task))}
        />
      </TaskCard>
      {!isLast && <View style={styles.nextCard} />}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  deck: { flexGrow: 1, justifyContent: 'center' },
  nextCard: {
    backgroundColor: colours.card,
    borderBottomLeftRadius: 10,
    borderBottomRightRadius: 10,
    borderColor: colours.edge,
    borderWidth: 1,
    borderTopWidth: 0,
    height: 10,
    marginHorizontal: 18,
  },
}));

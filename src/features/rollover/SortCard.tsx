import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { themedStyles } from '../../components/appearance';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { ROOM_FOR_NOTICE } from '../../components/NoticeBar';
import { pickStyles } from '../../components/pickStyles';
import { SideBySide } from '../../components/SideBySide';
import { Tag } from '../../components/Tag';
import { useRun } from '../../components/useRun';
import { useAppSelector, useFormats } from '../../store/hooks';
import { selectNow } from '../../store/selectors';
import type { Task } from '../../types/task';
import { moveToToday, planTasks } from '../tasks/commands';
import { SOMEDAY } from '../tasks/plan';
import { DEAL_MS, TaskCard } from '../tasks/TaskCard';
import { useLetGo } from '../tasks/useLetGo';
import { sameTimeToday } from './bringBack';
import { markDoneAlready } from './commands';

type Props = { task: Task; isLast: boolean };

/** One returned task and the places it could go. */
export function SortCard({ task, isLast }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const formats = useFormats();
  const run = useRun();
  const letGo = useLetGo();
  const sameTime = sameTimeToday(task, useAppSelector(selectNow));

  // The second half of a double tap must not decide about a card that has not been seen.
  const [dealing, setDealing] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setDealing(false), DEAL_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View style={pickStyles(styles, 'table', { dealing })}>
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
      <Button
        kind="main"
        icon="sun"
        label={t('tasks.actions.today')}
        onPress={() => run(moveToToday([task]))}
      />
      <SideBySide>
        <Button
          icon="calendar"
          label={t('rollover.sort.anotherDay')}
          onPress={() => navigation.navigate('Plan', { taskIds: [task.id] })}
        />
        <Button
          icon="feather"
          label={t('tasks.actions.gentle')}
          onPress={() => navigation.navigate('MakeGentle', { taskId: task.id })}
        />
        <Button
          icon="basket"
          label={t('tasks.actions.someday')}
          onPress={() => run(planTasks([task], SOMEDAY))}
        />
        <Button icon="wind" label={t('tasks.actions.letGo')} onPress={() => letGo([task])} />
      </SideBySide>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  table: { flexGrow: 1, gap: 8, paddingBottom: ROOM_FOR_NOTICE - 8 },
  dealing: { pointerEvents: 'none' },
  deck: { flexGrow: 1, justifyContent: 'center', paddingBottom: 8 },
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

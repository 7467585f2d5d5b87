import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionStrip, ActionTile } from '../../components/ActionTile';
import { Button } from '../../components/Button';
import { SideBySide } from '../../components/SideBySide';
import { useIsCramped } from '../../components/useIsCramped';
import { useRun } from '../../components/useRun';
import type { Task } from '../../types/task';
import { moveToToday, planTasks } from '../tasks/commands';
import { SOMEDAY } from '../tasks/plan';
import { useLetGo } from '../tasks/useLetGo';

type Props = { task: Task; deck: Task[] };

/** Where the top card can go. These stay put from card to card. */
export function SortChoices({ task, deck }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const run = useRun();
  const letGo = useLetGo();
  const cramped = useIsCramped();
  const Choices = cramped ? ActionStrip : SideBySide;
  const Choice = cramped ? ActionTile : Button;

  return (
    <View style={styles.stack}>
      <Button
        kind="main"
        icon="sun"
        label={t('tasks.actions.today')}
        onPress={() => run(moveToToday([task]))}
      />
      <Choices>
        <Choice
          icon="calendar"
          label={t('rollover.sort.anotherDay')}
          onPress={() => navigation.navigate('Plan', { taskIds: [task.id] })}
        />
        <Choice
          icon="feather"
          label={t('tasks.actions.gentle')}
          onPress={() => navigation.navigate('MakeGentle', { taskId: task.id })}
        />
        <Choice
          icon="basket"
          label={t('tasks.actions.someday')}
          onPress={() => run(planTasks([task], SOMEDAY))}
        />
        <Choice icon="wind" label={t('tasks.actions.letGo')} onPress={() => letGo([task])} />
      </Choices>
      <Button
        kind="link"
        label={t('rollover.sort.restToSomeday')}
        onPress={() => run(planTasks(deck, SOMEDAY))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: 8 },
});

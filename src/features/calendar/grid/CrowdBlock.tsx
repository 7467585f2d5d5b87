import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { themedStyles } from '../../../components/appearance';
import { CardRows } from '../../../components/Card';
import { Dialog } from '../../../components/Dialog';
import { Row } from '../../../components/Row';
import { Tappable } from '../../../components/Tappable';
import { useAppSelector, useFormats } from '../../../store/hooks';
import { selectTasks } from '../../tasks/selectors';
import { useBoard } from '../board';
import { BoardText } from '../BoardText';
import type { Crowd } from '../lanes';
import { describeTask, formatMinute } from '../wording';
import { frameOf } from './frame';

type Props = { crowd: Crowd };

/** Stands for the tasks that do not fit side by side, and lists them when tapped. */
export function CrowdBlock({ crowd }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const formats = useFormats();
  const { view, minuteHeight } = useBoard();
  const inStore = useAppSelector(selectTasks);
  const [listing, setListing] = useState(false);
  const number = crowd.tasks.length;

  function openMenu(taskId: string) {
    setListing(false);
    navigation.navigate('TaskMenu', { taskId });
  }

  return (
    <>
      <Tappable
        label={t('calendar.crowd', { number, time: formatMinute(formats, crowd.top) })}
        onPress={() => setListing(true)}
        style={[frameOf(crowd, minuteHeight), styles.frame]}
      >
        <View style={styles.face}>
          <BoardText strong small={view === 'week'} colour="accent">
            {t('calendar.others', { number })}
          </BoardText>
        </View>
      </Tappable>
      {listing && (
        <Dialog title={t('calendar.crowdTitle')} onDismiss={() => setListing(false)}>
          <CardRows>
            {crowd.tasks.map((task) => (
              <Row
                key={task.id}
                title={task.title}
                detail={describeTask(formats, task)}
                onPress={inStore.get(task.id) && (() => openMenu(task.id))}
              />
            ))}
          </CardRows>
        </Dialog>
      )}
    </>
  );
}

const useStyles = themedStyles((colours) => ({
  frame: { minWidth: 0 },
  face: {
    alignItems: 'center',
    backgroundColor: colours.wash,
    borderRadius: 8,
    flex: 1,
    margin: 1,
    paddingTop: 12,
  },
}));

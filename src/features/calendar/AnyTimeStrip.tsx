import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { themedStyles } from '../../components/appearance';
import { RoundButton } from '../../components/RoundButton';
import { Text } from '../../components/Text';
import { useFormats } from '../../store/hooks';
import { metrics } from '../../theme';
import type { Task } from '../../types/task';
import { anyTimeOn } from './anyTime';
import { useBoard } from './board';
import { BoardText } from './BoardText';
import { DraggableTask } from './drag/DraggableTask';
import { DropOutline } from './drag/DropOutline';
import { Zone } from './drag/Zone';
import { FinishLabel } from './FinishLabel';

const PILL_RADIUS = metrics.target / 2;

type Props = { tasks: Task[] };

/** The shown day's tasks that have no time. */
export function AnyTimeStrip({ tasks }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const formats = useFormats();
  const { day, today } = useBoard();

  return (
    <Zone name="anyTime" style={styles.strip}>
      <BoardText style={styles.name}>{t('time.anyTime')}</BoardText>
      <FlatList
        key={day}
        horizontal
        data={anyTimeOn(tasks, day)}
        renderItem={({ item }) => <TaskPill task={item} />}
        ListFooterComponent={
          day < today ? null : (
            <RoundButton
              kind="bare"
              icon="plus"
              label={t('calendar.addOn', { day: formats.dayInFull(day) })}
              onPress={() => navigation.navigate('QuickAdd', { date: day, startTime: null })}
            />
          )
        }
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.list}
      />
      <DropOutline kind="anyTime" day={day} radius={PILL_RADIUS} />
    </Zone>
  );
}

function TaskPill({ task }: { task: Task }) {
  const styles = useStyles();
  const { textScale } = useBoard();
  return (
    <DraggableTask task={task} source="anyTime" style={styles.spaced}>
      <View style={styles.pill}>
        <Text variant="chip" numberOfLines={1} maxFontSizeMultiplier={textScale}>
          {task.title}
        </Text>
        {task.status !== 'open' && <FinishLabel status={task.status} />}
      </View>
    </DraggableTask>
  );
}

const useStyles = themedStyles((colours) => ({
  strip: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 8,
    marginLeft: 8,
    marginVertical: 10,
    minHeight: metrics.target,
    paddingLeft: metrics.margin - 8,
  },
  name: { flexShrink: 0 },
  list: { paddingRight: 8 },
  spaced: { marginRight: 6 },
  pill: {
    alignItems: 'center',
    backgroundColor: colours.card,
    borderColor: colours.edge,
    borderRadius: PILL_RADIUS,
    borderWidth: 1,
    flexDirection: 'row',
    gap: 8,
    maxWidth: 220,
    minHeight: metrics.target,
    paddingHorizontal: 14,
  },
}));

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { themedStyles } from '../../components/appearance';
import { Tappable } from '../../components/Tappable';
import { useFormats } from '../../store/hooks';
import { metrics } from '../../theme';
import type { Task } from '../../types/task';
import type { Day } from '../../types/time';
import { anyTimeOn } from './anyTime';
import { useBoard } from './board';
import { BoardText } from './BoardText';
import { DraggableTask } from './drag/DraggableTask';
import { DropOutline } from './drag/DropOutline';
import { Zone } from './drag/Zone';
import { FinishLabel } from './FinishLabel';

const CELL_RADIUS = 8;

type Props = { tasks: Task[]; onOpenDay: (day: Day) => void };

/** The week's tasks that have no time, above their columns. */
export function AnyTimeCells({ tasks, onOpenDay }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { days, gutter, margin } = useBoard();

  return (
    <View style={[styles.row, { paddingHorizontal: margin }]}>
      <BoardText lines={2} style={{ width: gutter - margin }}>
        {t('time.anyTime')}
      </BoardText>
      <Zone name="anyTime" style={styles.cells}>
        {days.map((day) => (
          <View key={day} style={styles.cell}>
            <Cell day={day} tasks={anyTimeOn(tasks, day)} onOpenDay={onOpenDay} />
            <DropOutline kind="anyTime" day={day} radius={CELL_RADIUS} />
          </View>
        ))}
      </Zone>
    </View>
  );
}

/** There is room for one task. Several lead to their day. */
function Cell({ day, tasks, onOpenDay }: Props & { day: Day }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const formats = useFormats();
  const [first] = tasks;
  if (!first) return null;

  if (tasks.length === 1) {
    return (
      <DraggableTask key={first.id} task={first} source="anyTime">
        <View style={styles.face}>
          <BoardText strong small lines={first.status === 'open' ? 2 : 1}>
            {first.title}
          </BoardText>
          {first.status !== 'open' && <FinishLabel status={first.status} small />}
        </View>
      </DraggableTask>
    );
  }

  return (
    <Tappable
      label={t('calendar.anyTimeOn', { day: formats.dayInFull(day) })}
      onPress={() => onOpenDay(day)}
      style={styles.several}
    >
      <View style={styles.face}>
        <BoardText strong small>
          {first.title}
        </BoardText>
        <BoardText small>{t('calendar.others', { number: tasks.length - 1 })}</BoardText>
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles((colours) => ({
  row: {
    alignItems: 'center',
    borderBottomWidth: 1,
    borderColor: colours.edge,
    flexDirection: 'row',
    paddingVertical: 6,
  },
  cells: { flex: 1, flexDirection: 'row' },
  cell: { flex: 1, minHeight: metrics.target },
  several: { minWidth: 0 },
  face: {
    backgroundColor: colours.card,
    borderColor: colours.edge,
    borderRadius: CELL_RADIUS,
    borderWidth: 1,
    flexGrow: 1,
    justifyContent: 'center',
    marginLeft: 1,
    paddingLeft: 2,
  },
}));

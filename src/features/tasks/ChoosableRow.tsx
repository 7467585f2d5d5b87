import { memo } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../../components/appearance';
import { Icon } from '../../components/Icon';
import { pickStyles } from '../../components/pickStyles';
import { Row } from '../../components/Row';
import type { Task } from '../../types/task';
import { joinDetails } from '../../utils/formats';
import { useTaskSize } from './useTaskSize';

type Props = { task: Task; when?: string | null; chosen: boolean; onToggle: (task: Task) => void };

/** A task among several to choose from. Its mark is round, so that it cannot be taken for Done. */
export const ChoosableRow = memo(function ChoosableRow({ task, when, chosen, onToggle }: Props) {
  const styles = useStyles();
  return (
    <View style={chosen && styles.washed}>
      <Row
        role="checkbox"
        aria-checked={chosen}
        title={task.title}
        detail={joinDetails(when, useTaskSize(task))}
        leading={
          <View style={pickStyles(styles, 'mark', { chosen })}>
            {chosen && <Icon name="check" size={16} />}
          </View>
        }
        onPress={() => onToggle(task)}
      />
    </View>
  );
});

const useStyles = themedStyles((colours) => ({
  washed: { backgroundColor: colours.wash },
  mark: {
    alignItems: 'center',
    borderColor: colours.outline,
    borderRadius: 13,
    borderWidth: 1.25,
    height: 26,
    justifyContent: 'center',
    width: 26,
  },
  chosen: { borderColor: colours.accent, borderWidth: 2 },
}));

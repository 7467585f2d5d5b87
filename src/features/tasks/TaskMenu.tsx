import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { SideBySide } from '../../components/SideBySide';
import { Text } from '../../components/Text';
import { useClose } from '../../components/useClose';
import { useFormats } from '../../store/hooks';
import type { Task } from '../../types/task';
import { joinDetails } from '../../utils/formats';
import { useTaskActions } from './useTaskActions';
import { useTaskSize } from './useTaskSize';

type Props = { task: Task };

export function TaskMenu({ task }: Props) {
  const actions = useTaskActions(task, useClose());
  const details = joinDetails(useFormats().plan(task), useTaskSize(task));
  return (
    <Sheet above={details} title={task.title}>
      {task.notes !== '' && <Text numberOfLines={4}>{task.notes}</Text>}
      <SideBySide>
        {actions.map(({ name, icon, label, run }) => (
          <Button
            key={name}
            kind={name === 'letGo' ? 'careful' : 'plain'}
            icon={icon}
            label={label}
            onPress={run}
          />
        ))}
      </SideBySide>
    </Sheet>
  );
}

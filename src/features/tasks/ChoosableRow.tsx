import { memo } from 'react';
import { OptionRow } from '../../components/OptionRow';
import type { Task } from '../../types/task';
import { joinDetails } from '../../utils/formats';
import { useTaskSize } from './useTaskSize';

type Props = { task: Task; when?: string | null; chosen: boolean; onToggle: (task: Task) => void };

export const ChoosableRow = memo(function ChoosableRow({ task, when, chosen, onToggle }: Props) {
  const detail = joinDetails(when, useTaskSize(task));
  return (
    <OptionRow
      multiple
      title={task.title}
      detail={detail}
      chosen={chosen}
      onPress={() => onToggle(task)}
    />
  );
});

import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { CardSlice } from '../../components/Card';
import { LongList } from '../../components/LongList';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { useAppSelector } from '../../store/hooks';
import type { Task } from '../../types/task';
import type { DayPlan } from './dayPlan';
import { selectTodaysPlan } from './selectors';
import { TodayRow } from './TodayRow';

type Part = keyof DayPlan;
type Line = { key: string; part: Part } & (
  { kind: 'heading' } | { kind: 'task'; task: Task; first: boolean; last: boolean }
);

function linesOf(part: Part, tasks: Task[]): Line[] {
  const rows = tasks.map((task, index): Line => ({
    kind: 'task',
    key: task.id,
    part,
    task,
    first: index === 0,
    last: index === tasks.length - 1,
  }));
  return rows.length > 0 ? [{ kind: 'heading', key: part, part }, ...rows] : [];
}

function renderLine({ item: line }: { item: Line }) {
  return line.kind === 'heading' ? (
    <Text variant="label" role="heading" style={styles.heading}>
      {t(`today.parts.${line.part}`)}
    </Text>
  ) : (
    <CardSlice first={line.first} last={line.last}>
      <TodayRow task={line.task} timed={line.part === 'timed'} />
    </CardSlice>
  );
}

type Props = { above: ReactElement; whenEmpty: ReactElement; below: ReactElement };

export function TodayList({ above, whenEmpty, below }: Props) {
  const plan = useAppSelector(selectTodaysPlan);
  const lines = useMemo(
    () => [...linesOf('timed', plan.timed), ...linesOf('anyTime', plan.anyTime)],
    [plan],
  );
  return (
    <LongList
      data={lines}
      renderItem={renderLine}
      ListHeaderComponent={above}
      ListEmptyComponent={whenEmpty}
      ListFooterComponent={below}
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingBottom: 8, paddingHorizontal: 4, paddingTop: 16 },
});

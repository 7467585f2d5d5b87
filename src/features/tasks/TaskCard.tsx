import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { FadeIn, FadeInDown } from 'react-native-reanimated';
import { useAppearance } from '../../components/appearance';
import { YuzuArt } from '../../components/art/YuzuArt';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useAppSelector } from '../../store/hooks';
import type { Task } from '../../types/task';
import { joinDetails } from '../../utils/formats';
import { selectTask } from './selectors';
import { useTaskSize } from './useTaskSize';

export const DEAL_MS = 250;

type Props = { task: Task; tag: ReactNode; children?: ReactNode };

/** One task by itself. Give it the task's id as its key, and each new one is dealt in. */
export function TaskCard({ task, tag, children }: Props) {
  const { reducedMotion } = useAppearance();
  const parentTitle = useAppSelector((state) => selectTask(state, task.parentId)?.title);
  useEffect(() => AccessibilityInfo.announceForAccessibility(task.title), [task.title]);

  return (
    <Animated.View entering={(reducedMotion ? FadeIn : FadeInDown).duration(DEAL_MS)}>
      <Card style={styles.card}>
        <YuzuArt size={68} />
        {tag}
        <Text variant="title" centred>
          {task.title}
        </Text>
        <Text centred>{joinDetails(parentTitle, useTaskSize(task))}</Text>
        {children}
      </Card>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: 12, paddingHorizontal: 20, paddingVertical: 24 },
});

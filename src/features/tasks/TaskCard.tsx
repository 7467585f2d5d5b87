import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn, FadeInDown } from 'react-native-reanimated';
import { announce } from '../../components/announce';
import { useAppearance } from '../../components/appearance';
import { YuzuArt } from '../../components/art/YuzuArt';
import { Card } from '../../components/Card';
import { pickStyles } from '../../components/pickStyles';
import { Text } from '../../components/Text';
import { useIsCramped } from '../../components/useIsCramped';
import { useAppSelector } from '../../store/hooks';
import type { Task } from '../../types/task';
import { joinDetails } from '../../utils/formats';
import { selectTask } from './selectors';
import { useTaskSize } from './useTaskSize';

const DEAL_MS = 250;
const SHORT_TITLE = 40;

type Props = { task: Task; tag: ReactNode; children?: ReactNode };

/** One task by itself. Give it the task's id as its key, and each new one is dealt in. */
export function TaskCard({ task, tag, children }: Props) {
  const { reducedMotion } = useAppearance();
  const cramped = useIsCramped();
  const parentTitle = useAppSelector((state) => selectTask(state, task.parentId)?.title);
  useEffect(() => announce(task.title), [task.title]);

  return (
    <Animated.View entering={(reducedMotion ? FadeIn : FadeInDown).duration(DEAL_MS)}>
      <Card style={pickStyles(styles, 'card', { cramped })}>
        {!cramped && <YuzuArt size={68} />}
        {tag}
        <Text variant={cramped || task.title.length > SHORT_TITLE ? 'heading' : 'title'} centred>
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
  cramped: { gap: 6, paddingVertical: 12 },
});

import { FlashList } from '@shopify/flash-list';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { FadeIn, FadeInRight } from 'react-native-reanimated';
import { themedStyles, useAppearance } from '../../components/appearance';
import { BasketArt } from '../../components/art/BasketArt';
import { Icon } from '../../components/Icon';
import { pickStyles } from '../../components/pickStyles';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { useAppSelector, useFormats } from '../../store/hooks';
import { metrics } from '../../theme';
import type { Task } from '../../types/task';
import { formatDuration, joinDetails } from '../../utils/formats';
import { useBoard } from './board';
import { BoardText } from './BoardText';
import { DraggableTask } from './drag/DraggableTask';
import { useDrag } from './drag/DragProvider';
import { DropOutline } from './drag/DropOutline';
import { Zone } from './drag/Zone';
import { selectDrawerTasks } from './selectors';

const OPENING_MS = 160;

type Props = { onClose: () => void };

export function BasketDrawer({ onClose }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { view, width, drawerWidth, textScale } = useBoard();
  const { reducedMotion } = useAppearance();
  const drag = useDrag();
  const awayFromEdge = width === metrics.column;
  const overWeek = view === 'week';
  // It stays mounted while it uncovers the week, or the held row's gesture would end.
  const steppedAside = overWeek && drag?.fromDrawer;

  return (
    <Animated.View
      entering={(reducedMotion ? FadeIn : FadeInRight).duration(OPENING_MS)}
      style={[styles.side, { width: drawerWidth }]}
    >
      <Zone
        name="drawer"
        style={pickStyles(styles, 'drawer', { awayFromEdge, overWeek, steppedAside })}
      >
        <Tappable label={t('calendar.drawer.close')} onPress={onClose} style={styles.heading}>
          <Text variant="label" maxFontSizeMultiplier={textScale} numberOfLines={1}>
            {t('calendar.drawer.title')}
          </Text>
          <Icon name="chevronRight" colour="soft" />
        </Tappable>
        <DrawerList />
        <DropOutline kind="basket" radius={metrics.cardRadius} />
      </Zone>
    </Animated.View>
  );
}

const DrawerList = memo(function DrawerList() {
  const { t } = useTranslation();
  const styles = useStyles();
  const tasks = useAppSelector(selectDrawerTasks);

  if (tasks.length === 0) {
    return (
      <View style={styles.empty}>
        <BasketArt size={64} />
        <BoardText lines={0} style={styles.emptyWords}>
          {t('calendar.drawer.empty')}
        </BoardText>
      </View>
    );
  }

  return (
    <FlashList
      data={tasks}
      keyExtractor={(task) => task.id}
      renderItem={({ item }) => <DrawerTask task={item} />}
      ListHeaderComponent={
        <BoardText lines={0} style={styles.howTo}>
          {t('calendar.drawer.howTo')}
        </BoardText>
      }
      maintainVisibleContentPosition={{ disabled: true }}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.list}
    />
  );
});

function DrawerTask({ task }: { task: Task }) {
  const styles = useStyles();
  const formats = useFormats();
  return (
    <DraggableTask task={task} source="drawer" style={styles.row}>
      <View style={styles.card}>
        <BoardText strong lines={3}>
          {task.title}
        </BoardText>
        <BoardText lines={2}>
          {joinDetails(formatDuration(task.durationMin), task.date && formats.day(task.date))}
        </BoardText>
      </View>
    </DraggableTask>
  );
}

const useStyles = themedStyles((colours) => ({
  side: { bottom: 0, position: 'absolute', right: 0, top: 0 },
  drawer: {
    backgroundColor: colours.card,
    borderBottomLeftRadius: metrics.cardRadius,
    borderColor: colours.edge,
    borderTopLeftRadius: metrics.cardRadius,
    borderWidth: 1,
    flex: 1,
    overflow: 'hidden',
  },
  awayFromEdge: { borderRadius: metrics.cardRadius },
  overWeek: { boxShadow: '-6px 4px 20px #0000001f' },
  steppedAside: { opacity: 0 },
  heading: {
    alignItems: 'center',
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingLeft: 12,
    paddingRight: 8,
  },
  list: { paddingBottom: 64, paddingHorizontal: 10 },
  howTo: { paddingBottom: 10, paddingHorizontal: 2 },
  row: { paddingBottom: 8 },
  card: {
    backgroundColor: colours.page,
    borderColor: colours.edge,
    borderRadius: metrics.fieldRadius,
    borderWidth: 1,
    gap: 3,
    padding: 9,
  },
  empty: { alignItems: 'center', gap: 8, padding: 10 },
  emptyWords: { textAlign: 'center' },
}));

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { themedStyles, useColours } from '../../../components/appearance';
import { YuzuArt } from '../../../components/art/YuzuArt';
import { column, useBottomClearance } from '../../../components/column';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { metrics } from '../../../theme';
import { TARGET_HEIGHT, TARGETS, type Target } from './targets';

const CARRIED_WIDTH = 220;
const ABOVE_FINGER = 76;

type TargetProps = { name: Target; target: SharedValue<Target | null> };

function DropTarget({ name, target }: TargetProps) {
  const { t } = useTranslation();
  const { card, wash } = useColours();
  const glow = useAnimatedStyle(() => {
    const under = target.get() === name;
    return { backgroundColor: under ? wash : card, borderWidth: under ? 3 : 1 };
  });
  return (
    <Animated.View testID={`drop on ${name}`} style={[useStyles().target, glow]}>
      <Icon name={name === 'today' ? 'sun' : 'sunrise'} size={26} />
      <Text variant="button">{t(`time.${name}`)}</Text>
    </Animated.View>
  );
}

type Props = Pick<TargetProps, 'target'> & {
  title: string;
  finger: SharedValue<{ x: number; y: number }>;
};

/** The task in the hand, and the two days that it can be put down on. */
export function DragOverlay({ title, finger, target }: Props) {
  const styles = useStyles();
  const paddingBottom = useBottomClearance();
  const following = useAnimatedStyle(() => {
    const { x, y } = finger.get();
    return {
      transform: [
        { translateX: x - CARRIED_WIDTH / 2 },
        { translateY: y - ABOVE_FINGER },
        { rotate: '-2deg' },
      ],
    };
  });

  return (
    <View style={[styles.veil, { paddingBottom }]}>
      <View style={styles.targets}>
        {TARGETS.map((name) => (
          <DropTarget key={name} name={name} target={target} />
        ))}
      </View>
      <Animated.View style={[styles.carried, following]}>
        <YuzuArt size={24} />
        <Text variant="row" numberOfLines={1}>
          {title}
        </Text>
      </Animated.View>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  veil: {
    ...StyleSheet.absoluteFill,
    backgroundColor: `${colours.page}b3`,
    justifyContent: 'flex-end',
    overflow: 'hidden',
  },
  targets: { ...column, flexDirection: 'row', gap: metrics.gap, minHeight: TARGET_HEIGHT },
  target: {
    alignItems: 'center',
    borderColor: colours.accent,
    borderRadius: metrics.cardRadius,
    flex: 1,
    gap: 4,
    justifyContent: 'center',
  },
  carried: {
    alignItems: 'center',
    backgroundColor: colours.card,
    borderColor: colours.accent,
    borderRadius: metrics.fieldRadius,
    borderWidth: 1,
    boxShadow: '0 10px 24px #00000033',
    flexDirection: 'row',
    gap: 8,
    left: 0,
    padding: 14,
    position: 'absolute',
    top: 0,
    width: CARRIED_WIDTH,
  },
}));

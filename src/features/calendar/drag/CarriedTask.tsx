import Animated, { clamp, useAnimatedStyle } from 'react-native-reanimated';
import { themedStyles } from '../../../components/appearance';
import { t } from '../../../i18n';
import { useFormats } from '../../../store/hooks';
import { joinDetails, type Formats } from '../../../utils/formats';
import { useBoard } from '../board';
import { BoardText } from '../BoardText';
import { useDrag, useDragControls } from './DragProvider';
import type { Drag } from './dropCommand';

const WIDTH = 168;
const ABOVE_FINGER = 72;

/** Null over the hours, where `Landing` says it instead. */
function destinationOf({ task, target }: Drag, formats: Formats): string | null {
  switch (target.kind) {
    case 'slot':
    case 'length':
      return null;
    case 'day':
      return formats.plan({ date: target.day, startTime: task.startTime });
    case 'anyTime':
      return joinDetails(formats.day(target.day), t('time.anyTime'));
    default:
      return t(`calendar.drops.${target.kind}`);
  }
}

/** The held task, just above the finger, with where it would go. */
export function CarriedTask() {
  const drag = useDrag();
  const formats = useFormats();
  const destination = drag && destinationOf(drag, formats);
  return destination ? <CarriedCard title={drag.task.title} destination={destination} /> : null;
}

type CardProps = { title: string; destination: string };

function CarriedCard({ title, destination }: CardProps) {
  const styles = useStyles();
  const { textScale, width: boardWidth } = useBoard();
  const { finger, zones } = useDragControls();
  const { rects } = zones;
  const width = WIDTH * textScale;

  const position = useAnimatedStyle(() => {
    const { x, y } = finger.get();
    const origin = rects.get().board ?? { x: 0, y: 0 };
    return {
      transform: [
        { translateX: clamp(x - origin.x - width / 2, 0, boardWidth - width) },
        { translateY: y - origin.y - ABOVE_FINGER * textScale },
      ],
    };
  });

  return (
    <Animated.View aria-hidden style={[styles.card, { width }, position]}>
      <BoardText strong>{title}</BoardText>
      <BoardText>{destination}</BoardText>
    </Animated.View>
  );
}

const useStyles = themedStyles((colours) => ({
  card: {
    backgroundColor: colours.wash,
    borderColor: colours.accent,
    borderRadius: 12,
    borderWidth: 1,
    boxShadow: '0 8px 18px #00000026',
    left: 0,
    paddingHorizontal: 10,
    paddingVertical: 6,
    pointerEvents: 'none',
    position: 'absolute',
    top: 0,
  },
}));

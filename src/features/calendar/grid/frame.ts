import type { ViewStyle } from 'react-native';
import type { Extent } from '../blocks';
import type { Lane } from '../lanes';

/** Where a block or a crowd sits in its day's column. */
export function frameOf(
  { top, bottom, lane, lanes }: Extent & Lane,
  minuteHeight: number,
): ViewStyle {
  return {
    height: (bottom - top) * minuteHeight,
    left: `${(lane / lanes) * 100}%`,
    position: 'absolute',
    top: top * minuteHeight,
    width: `${100 / lanes}%`,
  };
}

import { View, type ViewProps } from 'react-native';
import { useDragControls } from './DragProvider';
import type { ZoneName } from './targets';

type Props = ViewProps & { name: ZoneName };

/** A part of the calendar that a drag needs to know the place of. */
export function Zone({ name, ...rest }: Props) {
  const { zones } = useDragControls();
  return (
    <View
      ref={(view) => zones.register(name, view)}
      collapsable={false}
      testID={`zone-${name}`}
      {...rest}
    />
  );
}

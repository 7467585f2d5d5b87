import { Children, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { metrics } from '../theme';
import { themedStyles } from './appearance';
import { pickStyles } from './pickStyles';

type CardProps = ViewProps & { padded?: boolean };

export function Card({ padded, style, ...rest }: CardProps) {
  return (
    <View
      style={[pickStyles(useStyles(), 'slice', 'first', 'last', { padded }), style]}
      {...rest}
    />
  );
}

type SliceProps = { first: boolean; last: boolean; children: ReactNode };

/** One row's share of a card, for virtualised lists, which cannot wrap their rows in one view. */
export function CardSlice({ first, last, children }: SliceProps) {
  return <View style={pickStyles(useStyles(), 'slice', { first, last })}>{children}</View>;
}

/** A card with a hairline between its children. */
export function CardRows({ children }: { children: ReactNode }) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, index) => (
        <CardSlice key={row.key} first={index === 0} last={index === rows.length - 1}>
          {row}
        </CardSlice>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  slice: {
    backgroundColor: colours.card,
    borderColor: colours.edge,
    borderWidth: 1,
    borderTopWidth: 0,
    overflow: 'hidden',
  },
  first: {
    borderTopLeftRadius: metrics.cardRadius,
    borderTopRightRadius: metrics.cardRadius,
    borderTopWidth: 1,
  },
  last: { borderBottomLeftRadius: metrics.cardRadius, borderBottomRightRadius: metrics.cardRadius },
  padded: { gap: metrics.gap, padding: 16 },
}));

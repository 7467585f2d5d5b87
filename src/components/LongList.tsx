import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useRef } from 'react';
import { metrics } from '../theme';
import { useBottomClearance } from './column';

// With this on, a task that is added at the top would be scrolled out of sight.
const STAY_AT_OFFSET = { disabled: true };
const ROOM_FOR_NOTICE = 64;

type Line = { key: string; kind: string };

const keyOf = (line: Line) => line.key;
const kindOf = (line: Line) => line.kind;

/** The virtualised body of a `Page`, which scrolls clear of the tab bar and the notice bar. */
export function LongList<T extends Line>(props: FlashListProps<T>) {
  const list = useRef<FlashListRef<T>>(null);
  useScrollToTop(list);
  const paddingBottom = useBottomClearance() + ROOM_FOR_NOTICE;
  return (
    <FlashList
      ref={list}
      keyExtractor={keyOf}
      getItemType={kindOf}
      maintainVisibleContentPosition={STAY_AT_OFFSET}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingHorizontal: metrics.margin, paddingBottom }}
      {...props}
    />
  );
}

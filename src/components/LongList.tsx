import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { metrics } from '../theme';
import { useBottomClearance } from './column';
import { ROOM_FOR_NOTICE } from './NoticeBar';

// With this on, a task that is added at the top would be scrolled out of sight.
const STAY_AT_OFFSET = { disabled: true };

type Line = { key: string; kind: string };

const keyOf = (line: Line) => line.key;
const kindOf = (line: Line) => line.kind;

type Props<T> = FlashListProps<T> & {
  /** When this changes, the list starts from its top again. */
  topKey?: unknown;
};

/** The virtualised body of a `Page`, which scrolls clear of the tab bar and the notice bar. */
export function LongList<T extends Line>({ topKey, ...props }: Props<T>) {
  const list = useRef<FlashListRef<T>>(null);
  useScrollToTop(list);
  useEffect(() => list.current?.scrollToTop(), [topKey]);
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

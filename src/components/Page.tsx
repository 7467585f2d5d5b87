import { useState, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { metrics } from '../theme';
import { themedStyles } from './appearance';
import { column, useBottomClearance } from './column';
import { NoticeBar } from './NoticeBar';

type Props = {
  /** Drawn behind everything, edge to edge. */
  backdrop?: ReactNode;
  header?: ReactNode;
  /** Pinned under the body, and above the keyboard. */
  footer?: ReactNode;
  /** False for a body that scrolls by itself. It then sets its own margins and bottom clearance. */
  scrolls?: boolean;
  /** When this changes, the body starts afresh from its top. */
  topKey?: string;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  children: ReactNode;
};

/** The frame of every screen. It owns the insets, the keyboard, scrolling and the notice bar. */
export function Page({
  backdrop,
  header,
  footer,
  scrolls = true,
  topKey,
  scrollRef,
  children,
}: Props) {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const clearance = useBottomClearance();
  const [dockHeight, setDockHeight] = useState(0);
  const covered = Math.max(dockHeight, clearance);

  return (
    <View
      style={[
        styles.page,
        { paddingTop: top + metrics.gap, paddingLeft: left, paddingRight: right },
      ]}
    >
      {backdrop}
      {header && <View style={styles.header}>{header}</View>}
      {scrolls ? (
        <KeyboardAwareScrollView
          key={topKey}
          ref={scrollRef}
          bottomOffset={covered + metrics.margin}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.body, { paddingBottom: covered + metrics.gap }]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.ownBody}>{children}</View>
      )}
      <KeyboardStickyView
        offset={{ opened: clearance - metrics.gap }}
        onLayout={(event) => setDockHeight(event.nativeEvent.layout.height)}
        style={styles.dock}
      >
        <NoticeBar style={!footer && { marginBottom: clearance }} />
        {footer && <View style={[styles.footer, { paddingBottom: clearance }]}>{footer}</View>}
      </KeyboardStickyView>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  page: { backgroundColor: colours.page, flex: 1 },
  header: { ...column, paddingBottom: metrics.gap },
  body: { ...column, flexGrow: 1, gap: metrics.gap },
  ownBody: { ...column, flex: 1, paddingHorizontal: 0 },
  dock: { bottom: 0, left: 0, pointerEvents: 'box-none', position: 'absolute', right: 0 },
  footer: { ...column, backgroundColor: colours.page, gap: 4, paddingTop: metrics.gap },
}));

import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { metrics } from '../theme';
import { announce } from './announce';
import { themedStyles } from './appearance';
import { Text } from './Text';

const CoverContext = createContext<(covered: boolean) => void>(() => undefined);

/** Wraps each screen: its dialogs are drawn over it, and a screen reader cannot wander behind them. */
export function DialogHost({ children }: { children: ReactNode }) {
  const [covered, setCovered] = useState(false);
  return (
    <CoverContext value={setCovered}>
      <Portal.Host>
        <View aria-hidden={covered} collapsable={false} style={useStyles().screen}>
          {children}
        </View>
      </Portal.Host>
    </CoverContext>
  );
}

type Props = { title: string; body?: string; onDismiss: () => void; children: ReactNode };

/** Open for as long as it is mounted. The phone's own alerts would turn a delete red. */
export function Dialog({ title, body, onDismiss, children }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const setCovered = use(CoverContext);

  useEffect(() => {
    Keyboard.dismiss();
    announce(title);
    setCovered(true);
    return () => setCovered(false);
  }, [setCovered, title]);

  return (
    <Portal>
      <Modal
        visible
        onDismiss={onDismiss}
        overlayAccessibilityLabel={t('common.dismiss')}
        style={styles.room}
        contentContainerStyle={styles.dialog}
      >
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          <Text variant="heading">{title}</Text>
          {body ? <Text style={styles.body}>{body}</Text> : null}
          {children}
        </ScrollView>
      </Modal>
    </Portal>
  );
}

const useStyles = themedStyles((colours) => ({
  screen: { flex: 1 },
  room: { alignItems: 'center', padding: metrics.margin },
  dialog: {
    backgroundColor: colours.page,
    borderColor: colours.edge,
    borderRadius: 28,
    borderWidth: 1,
    flexShrink: 1,
    maxWidth: 400,
    width: '100%',
  },
  content: { gap: 8, padding: metrics.margin },
  body: { marginBottom: 8 },
}));

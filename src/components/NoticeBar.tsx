import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useServices } from '../services/services';
import { metrics } from '../theme';
import { themedStyles } from './appearance';
import { column } from './column';
import { Icon } from './Icon';
import { useNotice, useNotify } from './notices';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** What a screen leaves free at its end, so that a notice never covers its last control. */
export const ROOM_FOR_NOTICE = 80;

const SHOWN_MS = 8000;

type Props = { style?: StyleProp<ViewStyle> };

/** Every frame has one, since iOS draws a modal over anything at the root. The one in front shows. */
export function NoticeBar({ style }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isScreenReaderOn } = useServices();
  const notify = useNotify();
  const latest = useNotice();
  const notice = useIsFocused() ? latest : null;

  useEffect(() => {
    if (!notice || notice.lasting) return;
    // Reaching Undo with a screen reader takes longer than any timer allows.
    const timer = setTimeout(async () => {
      if (!(await isScreenReaderOn())) notify(null);
    }, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [notice, notify, isScreenReaderOn]);

  if (!notice) return null;
  const { message, action } = notice;

  function act() {
    notify(null);
    action?.run();
  }

  return (
    <View style={[styles.frame, style]}>
      <View style={styles.bar}>
        <Text variant="chip" colour="page" numberOfLines={4} style={styles.message}>
          {message}
        </Text>
        {action && (
          <Tappable label={action.label} onPress={act}>
            <Text variant="row" colour="page" style={styles.action}>
              {action.label}
            </Text>
          </Tappable>
        )}
        <Tappable label={t('common.dismiss')} onPress={() => notify(null)} style={styles.dismiss}>
          <Icon name="close" colour="page" />
        </Tappable>
      </View>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  frame: { ...column, marginBottom: 8 },
  bar: {
    alignItems: 'center',
    backgroundColor: colours.text,
    borderRadius: metrics.cardRadius,
    flexDirection: 'row',
    paddingLeft: 16,
    paddingRight: 4,
  },
  message: { flex: 1, marginRight: metrics.gap, marginVertical: 14 },
  action: { textDecorationLine: 'underline' },
  dismiss: { alignItems: 'center' },
}));

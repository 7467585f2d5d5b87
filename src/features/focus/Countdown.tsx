import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import type { FocusSession } from '../../types/focusSession';
import { secondsLeft } from './timer';
import { useTimerReading } from './useTimerReading';

type Props = { session: FocusSession };

/** It shows seconds, but a screen reader is given only the minutes. */
export function Countdown({ session }: Props) {
  const { t } = useTranslation();
  const seconds = useTimerReading(session, secondsLeft);
  const spoken = t('focus.minutesLeft', { count: Math.ceil(seconds / 60) });
  return (
    <View accessible role="timer" aria-label={spoken}>
      <Text aria-hidden variant="title" maxFontSizeMultiplier={1.3} centred style={styles.digits}>
        {`${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  digits: { fontSize: 56, fontVariant: ['tabular-nums'], letterSpacing: -1.5, lineHeight: 72 },
});

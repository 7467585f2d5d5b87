import { useKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RoundButton } from '../../components/RoundButton';
import { Text } from '../../components/Text';
import { useRun } from '../../components/useRun';
import { useServices } from '../../services/services';
import { useAppSelector } from '../../store/hooks';
import { metrics } from '../../theme';
import { FOCUS_MINUTES, type FocusSession } from '../../types/focusSession';
import { formatDuration } from '../../utils/formats';
import { selectTask } from '../tasks/selectors';
import { leaveFocus } from './commands';
import { Countdown } from './Countdown';
import { EndChoices } from './EndChoices';
import { MisoInRing } from './MisoInRing';
import { phaseOf } from './timer';
import { TimerControls } from './TimerControls';
import { useTimerReading } from './useTimerReading';

type Props = { session: FocusSession };

export function FocusRun({ session }: Props) {
  const { t } = useTranslation();
  const run = useRun();
  const title = useAppSelector((state) => selectTask(state, session.taskId)?.title);
  const phase = useTimerReading(session, phaseOf);
  const ended = phase === 'timeUp' || phase === 'endedEarly';
  const lengths = { length: formatDuration(session.plannedMin), extra: FOCUS_MINUTES.extra };

  // Notifications may be off, and a phone on the desk would then just go dark.
  const { haptics } = useServices();
  useEffect(() => {
    if (phase === 'timeUp') haptics.timeUp();
  }, [phase, haptics]);

  return (
    <>
      {phase === 'running' && <StayAwake />}
      <View style={styles.corner}>
        {ended && (
          <RoundButton icon="close" label={t('focus.noAnswer')} onPress={() => run(leaveFocus())} />
        )}
      </View>
      <View style={styles.middle}>
        <View style={styles.title}>
          <Text variant="label" centred>
            {t('focus.justThis')}
          </Text>
          <Text variant="heading" centred>
            {title ?? t('focus.quietTime')}
          </Text>
        </View>
        <MisoInRing session={session} />
        <View style={styles.status}>
          {ended ? (
            <Text variant="title" centred>
              {t('focus.question')}
            </Text>
          ) : (
            <Countdown session={session} />
          )}
          <Text centred>{t(`focus.${phase}`, lengths)}</Text>
        </View>
      </View>
      <View style={styles.controls}>
        {ended ? <EndChoices /> : <TimerControls paused={phase === 'paused'} />}
      </View>
    </>
  );
}

function StayAwake() {
  // Letting go rejects if Android has already destroyed the activity.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

const styles = StyleSheet.create({
  corner: { alignItems: 'flex-start', height: metrics.target },
  middle: { flexGrow: 1, gap: metrics.margin, justifyContent: 'center' },
  title: { gap: 8 },
  // Both are as tall before the end as after it, so that Miso stays still.
  status: { gap: 4, justifyContent: 'center', minHeight: 97 },
  controls: { gap: 8, minHeight: 2 * metrics.buttonHeight + 8 },
});

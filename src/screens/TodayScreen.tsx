import { StyleSheet, View } from 'react-native';
import { Page } from '../components/Page';
import { LowEnergyHint } from '../features/checkIn/LowEnergyHint';
import { ReflectInvitation } from '../features/reflect/ReflectInvitation';
import { ReturnNote } from '../features/rollover/ReturnNote';
import { TodaysRoutines } from '../features/routines/TodaysRoutines';
import { LightenButton } from '../features/today/LightenButton';
import { NothingPlanned } from '../features/today/NothingPlanned';
import { Shortcuts } from '../features/today/Shortcuts';
import { TodayHeader } from '../features/today/TodayHeader';
import { TodayList } from '../features/today/TodayList';
import { TodaysBath } from '../features/today/TodaysBath';
import { metrics } from '../theme';

export function TodayScreen() {
  return (
    <Page header={<TodayHeader />} scrolls={false}>
      <TodayList
        above={
          <View style={styles.above}>
            <TodaysBath />
            <Shortcuts />
            <LowEnergyHint />
            <ReturnNote />
            <ReflectInvitation />
          </View>
        }
        whenEmpty={<NothingPlanned />}
        below={
          <View style={styles.below}>
            <TodaysRoutines />
            <LightenButton />
          </View>
        }
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  above: { gap: metrics.gap },
  below: { gap: metrics.gap, paddingTop: metrics.gap },
});

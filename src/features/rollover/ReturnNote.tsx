import { useNavigation } from '@react-navigation/native';
import { createSelector } from '@reduxjs/toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BasketArt } from '../../components/art/BasketArt';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { RoundButton } from '../../components/RoundButton';
import { Text } from '../../components/Text';
import { useRun } from '../../components/useRun';
import { useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/selectors';
import { changeSettings } from '../settings/commands';
import { selectTasks } from '../tasks/selectors';
import { todaysReturns } from './bringBack';
import { bringThemBack } from './commands';

const selectTodaysReturns = createSelector([selectTasks, selectToday], todaysReturns);

export function ReturnNote() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const run = useRun();
  const today = useAppSelector(selectToday);
  const someCameBack = useAppSelector((state) => selectTodaysReturns(state).all.length > 0);
  const canBringBack = useAppSelector((state) => selectTodaysReturns(state).latest.length > 0);
  const dismissed = useAppSelector((state) => state.settings.returnNoteDismissedOn === today);
  if (!someCameBack || dismissed) return null;

  return (
    <Card style={styles.card}>
      <View style={styles.message}>
        <BasketArt size={46} />
        <View style={styles.words}>
          <Text variant="row">{t('rollover.noteTitle')}</Text>
          <Text variant="detail">{t('rollover.noteBody')}</Text>
        </View>
        <RoundButton
          kind="bare"
          icon="close"
          label={t('rollover.dismiss')}
          onPress={() => run(changeSettings({ returnNoteDismissedOn: today }))}
        />
      </View>
      <View style={styles.actions}>
        {canBringBack && (
          <Button
            kind="link"
            label={t('rollover.bringBack')}
            onPress={() => run(bringThemBack())}
          />
        )}
        <Button
          kind="link"
          label={t('rollover.sortThrough')}
          onPress={() => navigation.navigate('SortThrough')}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 2, paddingLeft: 16, paddingRight: 4, paddingTop: 12 },
  message: { alignItems: 'center', flexDirection: 'row', gap: 14 },
  words: { flex: 1, marginRight: -14 },
  actions: {
    columnGap: 20,
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginTop: -4,
    justifyContent: 'space-evenly',
    paddingRight: 12,
  },
});

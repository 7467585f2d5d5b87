import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { SideBySide } from '../../components/SideBySide';
import { Text } from '../../components/Text';
import { useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/selectors';

export function NothingPlanned() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useAppSelector(selectToday);
  return (
    <View style={styles.empty}>
      <Text variant="heading" centred>
        {t('today.nothingPlanned')}
      </Text>
      <SideBySide>
        <Button
          icon="basket"
          label={t('tabs.Basket')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Basket' })}
        />
        <Button
          icon="plus"
          label={t('tasks.quickAdd.title')}
          onPress={() => navigation.navigate('QuickAdd', { date: today, startTime: null })}
        />
      </SideBySide>
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { gap: 16, paddingBottom: 8, paddingTop: 32 },
});

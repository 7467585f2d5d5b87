import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip, ChipRow } from '../../components/Chip';

export function Shortcuts() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ChipRow>
      <Chip
        icon="mic"
        label={t('today.ramble')}
        onPress={() => navigation.navigate('Ramble')}
        style={styles.share}
      />
      <Chip
        icon="timer"
        label={t('today.focus')}
        onPress={() => navigation.navigate('FocusSetup')}
        style={styles.share}
      />
      <Chip
        icon="moon"
        label={t('today.reflect')}
        onPress={() => navigation.navigate('Reflect')}
        style={styles.share}
      />
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  share: { flexGrow: 1, paddingHorizontal: 8 },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';

export function Signature() {
  const { t } = useTranslation();
  return (
    <View accessible style={styles.signature}>
      <Text variant="wordmark" centred style={styles.wordmark}>
        {t('common.wordmark')}
      </Text>
      <Text variant="detail" centred>
        {t('more.privacy')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  signature: { paddingTop: 24 },
  wordmark: { fontSize: 18, lineHeight: 24 },
});

import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { metrics } from '../../theme';

export function PrivacySection() {
  const { t } = useTranslation();
  return (
    <Section title={t('settings.privacy.section')}>
      <Card padded>
        <View style={styles.heading}>
          <IconTile icon="shield" />
          <Text variant="row">{t('settings.privacy.title')}</Text>
        </View>
        <Text variant="detail">{t('settings.privacy.promise')}</Text>
        <Text variant="detail">
          {t(Platform.OS === 'android' ? 'settings.privacy.android' : 'settings.privacy.ios')}
        </Text>
        <Text variant="detail">{t('settings.privacy.inView')}</Text>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', flexDirection: 'row', gap: metrics.gap },
});

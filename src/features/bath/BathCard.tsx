import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { YuzuArt } from '../../components/art/YuzuArt';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { BathScene } from './BathScene';
import { depthFor } from './depth';

type Props = {
  fruitCount: number;
  /** In place of a word on how Miso is doing. */
  caption?: string;
};

export function BathCard({ fruitCount, caption }: Props) {
  const { t } = useTranslation();
  return (
    <Card>
      <BathScene fruitCount={fruitCount} framing="card" />
      <View accessible style={styles.caption}>
        <YuzuArt size={20} />
        <Text variant="row">{t('bath.fruit', { count: fruitCount })}</Text>
        <Text variant="detail">{caption ?? t(`bath.depths.${depthFor(fruitCount)}`)}</Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  caption: {
    alignItems: 'center',
    columnGap: 8,
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: 16,
    paddingVertical: 10,
  },
});

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { useIsTextLarge } from '../../components/useIsTextLarge';
import { typefaces } from '../../config/fonts';
import { metrics } from '../../theme';

const TILES = [
  { route: 'Routines', icon: 'repeat' },
  { route: 'FocusSetup', icon: 'timer' },
  { route: 'Reflect', icon: 'moon' },
  { route: 'History', icon: 'calendarHeart' },
] as const;

export function Tiles() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const stacked = useIsTextLarge();
  return (
    <View style={styles.tiles}>
      {TILES.map(({ route, icon }) => {
        const title = t(`more.tiles.${route}.title`);
        const detail = t(`more.tiles.${route}.detail`);
        return (
          <Tappable
            key={route}
            label={title}
            accessibilityHint={detail}
            onPress={() => navigation.navigate(route)}
            style={stacked ? styles.wide : styles.half}
          >
            <Card padded style={styles.card}>
              <IconTile icon={icon} />
              <View>
                <Text variant="button" style={styles.title}>
                  {title}
                </Text>
                <Text variant="detail">{detail}</Text>
              </View>
            </Card>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: metrics.gap },
  half: { flexBasis: '40%', flexGrow: 1 },
  wide: { flexBasis: '100%' },
  card: { flexGrow: 1, gap: 24 },
  title: { fontFamily: typefaces.bold, fontSize: 17 },
});

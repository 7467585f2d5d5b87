import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { SideBySide } from '../../components/SideBySide';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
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
  return (
    <SideBySide gap={metrics.gap}>
      {TILES.map(({ route, icon }) => {
        const title = t(`more.tiles.${route}.title`);
        const detail = t(`more.tiles.${route}.detail`);
        return (
          <Tappable
            key={route}
            label={title}
            accessibilityHint={detail}
            onPress={() => navigation.navigate(route)}
            style={styles.tile}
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
    </SideBySide>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1 },
  card: { flexGrow: 1, gap: 24 },
  title: { fontFamily: typefaces.bold, fontSize: 18, lineHeight: 24 },
});

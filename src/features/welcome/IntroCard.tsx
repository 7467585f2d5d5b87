import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BasketArt } from '../../components/art/BasketArt';
import { RestingArt } from '../../components/art/RestingArt';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { metrics } from '../../theme';
import { BathScene } from '../bath/BathScene';
import { Backdrop } from '../bath/scene/Backdrop';
import { STAGE } from '../bath/scene/stage';
import { StageSvg } from '../bath/scene/StageSvg';

export const CARDS = ['trying', 'basket', 'rest'] as const;

function Outdoors({ children }: { children: ReactNode }) {
  return (
    <View aria-hidden style={styles.outdoors}>
      <StageSvg>
        <Backdrop />
      </StageSvg>
      {children}
    </View>
  );
}

type Props = { name: (typeof CARDS)[number]; width: number; inView: boolean };

export function IntroCard({ name, width, inView }: Props) {
  const { t } = useTranslation();
  return (
    <View aria-hidden={!inView} style={[styles.card, { width }]}>
      <Card style={styles.picture}>
        {name === 'trying' && <BathScene fruitCount={5} framing="whole" />}
        {name === 'basket' && (
          <Outdoors>
            <BasketArt size={width * 0.42} />
          </Outdoors>
        )}
        {name === 'rest' && (
          <Outdoors>
            <RestingArt width={width * 0.75} />
          </Outdoors>
        )}
      </Card>
      <Text variant="title" centred>
        {t(`welcome.cards.${name}.title`)}
      </Text>
      <Text centred style={styles.body}>
        {t(`welcome.cards.${name}.body`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, paddingHorizontal: metrics.margin },
  picture: { marginBottom: 24 },
  outdoors: {
    alignItems: 'center',
    aspectRatio: STAGE.width / STAGE.height,
    justifyContent: 'flex-end',
  },
  body: { fontSize: 16, lineHeight: 23 },
});

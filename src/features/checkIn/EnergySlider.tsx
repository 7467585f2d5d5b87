import Slider from '@react-native-community/slider';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useColours } from '../../components/appearance';
import { Card } from '../../components/Card';
import { Hint } from '../../components/Hint';
import { Text } from '../../components/Text';
import { metrics } from '../../theme';
import type { Level } from '../../types/checkIn';
import { LEVELS } from './answers';
import { isLowEnergy } from './selectors';

const ADJUSTMENTS = [{ name: 'increment' }, { name: 'decrement' }];

type Props = { value: Level; onChange: (energy: Level) => void };

export function EnergySlider({ value, onChange }: Props) {
  const { t } = useTranslation();
  const colours = useColours();
  const name = t(`checkIn.energies.${value}`);
  const outOfFive = t('checkIn.outOfFive', { level: value });

  function moveTo(position: number) {
    const energy = LEVELS.find((level) => level === position);
    if (energy) onChange(energy);
  }

  return (
    <Card padded style={styles.card}>
      {/* By itself, the phone's slider would be read out as a percentage. */}
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={t('checkIn.energy')}
        aria-valuetext={`${name}, ${outOfFive}`}
        accessibilityActions={ADJUSTMENTS}
        onAccessibilityAction={({ nativeEvent }) =>
          moveTo(nativeEvent.actionName === 'increment' ? value + 1 : value - 1)
        }
      >
        <View aria-hidden>
          <View style={styles.reading}>
            <Text variant="row">{name}</Text>
            <Text variant="detail">{outOfFive}</Text>
          </View>
          <Slider
            value={value}
            onValueChange={moveTo}
            minimumValue={1}
            maximumValue={5}
            step={1}
            tapToSeek
            thumbSize={28}
            thumbTintColor={colours.accent}
            minimumTrackTintColor={colours.accent}
            maximumTrackTintColor={colours.outline}
            style={styles.slider}
          />
        </View>
      </View>
      {isLowEnergy(value) && <Hint announced>{t('checkIn.lowEnergy')}</Hint>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4 },
  reading: {
    alignItems: 'center',
    columnGap: metrics.gap,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  slider: { height: metrics.target },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatDuration } from '../utils/formats';
import { announce } from './announce';
import { Card } from './Card';
import { Chip, ChipRow } from './Chip';
import { RoundButton } from './RoundButton';
import { Text } from './Text';

const STEP = 5;

type Props = {
  value: number;
  onChange: (minutes: number) => void;
  presets?: number[];
  min: number;
  max: number;
};

/** Common lengths in one tap, and any other in steps of five minutes. */
export function MinutesPicker({ value, onChange, presets, min, max }: Props) {
  const { t } = useTranslation();

  function step(minutes: number) {
    onChange(minutes);
    announce(formatDuration(minutes));
  }

  return (
    <View style={styles.stack}>
      {presets && (
        <ChipRow>
          {presets.map((minutes) => (
            <Chip
              key={minutes}
              label={formatDuration(minutes)}
              selected={minutes === value}
              onPress={() => onChange(minutes)}
            />
          ))}
        </ChipRow>
      )}
      <Card style={styles.stepper}>
        <RoundButton
          kind="bare"
          repeats
          icon="minus"
          label={t('form.shorter')}
          disabled={value <= min}
          onPress={() => step(Math.max(min, value - STEP))}
        />
        <Text variant="row">{formatDuration(value)}</Text>
        <RoundButton
          kind="bare"
          repeats
          icon="plus"
          label={t('form.longer')}
          disabled={value >= max}
          onPress={() => step(Math.min(max, value + STEP))}
        />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: 8 },
  stepper: {
    alignItems: 'center',
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: 4,
  },
});

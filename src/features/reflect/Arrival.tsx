import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MoodFace } from '../../components/art/MoodFace';
import { Text } from '../../components/Text';
import type { CheckIn } from '../../types/checkIn';

type Props = { checkIn: CheckIn };

/** The day's check-in, as a sentence. */
export function Arrival({ checkIn: { mood, energy, note } }: Props) {
  const { t } = useTranslation();
  return (
    <View accessible style={styles.arrival}>
      <MoodFace mood={mood} size={24} />
      <View style={styles.words}>
        <Text variant="detail">
          {t('reflect.arrived', {
            mood: t(`checkIn.moods.${mood}`).toLowerCase(),
            energy: t(`checkIn.energies.${energy}`).toLowerCase(),
          })}
        </Text>
        {note ? (
          <Text variant="detail" colour="text">
            {note}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  arrival: { flexDirection: 'row', gap: 8 },
  words: { flex: 1, paddingTop: 3 },
});

import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../../components/Text';
import { BathCard } from '../bath/BathCard';
import type { DaySummary } from '../history/daySummary';
import { FruitList } from '../history/FruitList';
import { Arrival } from './Arrival';
import { pickEncouragement } from './encouragement';
import { tallyOf } from './tally';

type Props = { summary: DaySummary };

export function DayInReview({ summary }: Props) {
  const [encouragement] = useState(() => pickEncouragement(summary));
  const { fruit, checkIn } = summary;
  return (
    <>
      <BathCard fruitCount={fruit.length} caption={tallyOf(fruit)} />
      <Text variant="heading" centred style={styles.encouragement}>
        {encouragement}
      </Text>
      <FruitList fruit={fruit} />
      {checkIn && <Arrival checkIn={checkIn} />}
    </>
  );
}

const styles = StyleSheet.create({
  encouragement: { paddingHorizontal: 12, paddingVertical: 6 },
});

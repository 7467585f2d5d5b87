import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { metrics } from '../theme';
import { RestingArt } from './art/RestingArt';
import { Text } from './Text';

type Props = { title: string; body: string; children?: ReactNode };

/** Miso at rest, a kind word, and what to do next. */
export function EmptyState({ title, body, children }: Props) {
  return (
    <View style={styles.centre}>
      <RestingArt width={280} />
      <Text variant="heading" centred>
        {title}
      </Text>
      <Text centred style={styles.body}>
        {body}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  centre: {
    alignItems: 'center',
    flexGrow: 1,
    gap: metrics.gap,
    justifyContent: 'center',
    paddingVertical: 24,
  },
  body: { marginBottom: 8, maxWidth: 300 },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChipRow } from '../../components/Chip';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Row';

type Props = { icon: IconName; title: string; detail: string; children: ReactNode };

/** A setting with its chips underneath. */
export function ChoiceRow({ icon, title, detail, children }: Props) {
  return (
    <View style={styles.setting}>
      <Row title={title} detail={detail} leading={<IconTile icon={icon} />} />
      <View role="radiogroup" aria-label={title} style={styles.choices}>
        <ChipRow>{children}</ChipRow>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  setting: { gap: 2, paddingBottom: 16, paddingTop: 4 },
  choices: { paddingHorizontal: 16 },
});

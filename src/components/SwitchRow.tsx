import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Row } from './Row';

type Props = {
  title: string;
  detail?: string;
  icon: IconName;
  disabled?: boolean;
  value: boolean;
  onChange: (value: boolean) => void;
};

/** The whole row is the switch, so the drawn one is only a picture of its state. */
export function SwitchRow({ title, detail, icon, disabled, value, onChange }: Props) {
  return (
    <Row
      role="switch"
      aria-checked={value}
      disabled={disabled}
      title={title}
      detail={detail}
      // VoiceOver reads a switch's value as on or off, and so would skip the second line.
      accessibilityHint={detail}
      onPress={() => onChange(!value)}
      leading={<IconTile icon={icon} />}
      trailing={
        <View aria-hidden style={styles.picture}>
          <Switch value={value} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  picture: { pointerEvents: 'none' },
});

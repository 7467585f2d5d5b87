import { StyleSheet, View } from 'react-native';
import { useColours } from './appearance';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type Props = { label: string; icon?: IconName; tone?: 'accent' | 'warm' };

export function Tag({ label, icon, tone = 'accent' }: Props) {
  const { wash, warmWash } = useColours();
  return (
    <View style={[styles.tag, { backgroundColor: tone === 'warm' ? warmWash : wash }]}>
      {icon && <Icon name={icon} colour={tone} size={14} />}
      <Text variant="tag" colour={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    alignItems: 'center',
    borderRadius: 13,
    flexDirection: 'row',
    gap: 4,
    paddingHorizontal: 9,
    paddingVertical: 3,
  },
});

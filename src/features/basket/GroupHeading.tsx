import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import type { GroupName } from './selectors';

export type HeadingAction = { label: string; onPress: () => void };

type Props = { group: GroupName; folded: boolean; onToggle: () => void; action?: HeadingAction };

export function GroupHeading({ group, folded, onToggle, action }: Props) {
  const { t } = useTranslation();
  const title = t(`basket.groups.${group}`);
  return (
    <View style={styles.heading}>
      <Tappable label={title} aria-expanded={!folded} onPress={onToggle} style={styles.fold}>
        <Text variant="label">{title}</Text>
        <Icon name={folded ? 'chevronRight' : 'chevronDown'} colour="soft" size={14} />
      </Tappable>
      {action && (
        <Tappable label={action.label} accessibilityHint={title} onPress={action.onPress}>
          <Text variant="tag" colour="accent">
            {action.label}
          </Text>
        </Tappable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { columnGap: 12, flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: 4 },
  fold: {
    alignItems: 'center',
    flexDirection: 'row',
    flexGrow: 1,
    flexShrink: 1,
    gap: 4,
    justifyContent: 'flex-start',
  },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import type { Finish } from '../../types/task';
import { BoardText } from './BoardText';

const LOOKS = {
  done: { icon: 'check', colour: 'accent' },
  tried: { icon: 'sprout', colour: 'warm' },
} as const;

type Props = { status: Finish; small?: boolean };

export function FinishLabel({ status, small }: Props) {
  const { t } = useTranslation();
  const { icon, colour } = LOOKS[status];
  return (
    <View style={[styles.label, !small && styles.roomy]}>
      <Icon name={icon} colour={colour} size={small ? 10 : 13} />
      <BoardText small={small} colour={colour}>
        {t(`common.${status}`)}
      </BoardText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { alignItems: 'center', flexDirection: 'row', flexWrap: 'wrap' },
  roomy: { columnGap: 3 },
});

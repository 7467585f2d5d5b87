import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { themedStyles } from '../../components/appearance';
import { pickStyles } from '../../components/pickStyles';

type Props = { current: number; total: number };

export function Dots({ current, total }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={t('welcome.position', { number: current + 1, total })}
      style={styles.dots}
    >
      {Array.from({ length: total }, (_, index) => (
        <View key={index} style={pickStyles(styles, 'dot', { current: index === current })} />
      ))}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  dots: { alignSelf: 'center', flexDirection: 'row', gap: 8, marginBottom: 16 },
  dot: { backgroundColor: colours.outline, borderRadius: 4, height: 7, width: 7 },
  current: { backgroundColor: colours.accent, width: 22 },
}));

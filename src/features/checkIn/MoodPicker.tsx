import { useTranslation } from 'react-i18next';
import { themedStyles } from '../../components/appearance';
import { MoodFace } from '../../components/art/MoodFace';
import { Card } from '../../components/Card';
import { pickStyles } from '../../components/pickStyles';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { useIsTextLarge } from '../../components/useIsTextLarge';
import { metrics } from '../../theme';
import type { Level } from '../../types/checkIn';
import { LEVELS } from './answers';

type Props = { value: Level; onChange: (mood: Level) => void };

export function MoodPicker({ value, onChange }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const stacked = useIsTextLarge();
  return (
    <Card
      role="radiogroup"
      aria-label={t('checkIn.mood')}
      style={pickStyles(styles, 'faces', { inLine: !stacked })}
    >
      {LEVELS.map((mood) => {
        const name = t(`checkIn.moods.${mood}`);
        const chosen = mood === value;
        return (
          <Tappable
            key={mood}
            role="radio"
            aria-checked={chosen}
            label={name}
            onPress={() => onChange(mood)}
            style={pickStyles(styles, 'face', stacked ? 'nameBeside' : 'nameBelow', { chosen })}
          >
            <MoodFace mood={mood} size={46} />
            <Text variant="chip" colour={chosen ? 'accent' : 'text'} style={styles.name}>
              {name}
            </Text>
          </Tappable>
        );
      })}
    </Card>
  );
}

const useStyles = themedStyles((colours) => ({
  faces: { padding: 8 },
  inLine: { flexDirection: 'row', flexWrap: 'wrap' },
  face: {
    alignItems: 'center',
    borderColor: 'transparent',
    borderRadius: metrics.fieldRadius,
    borderWidth: 1,
    paddingVertical: 10,
  },
  nameBelow: { flexGrow: 1, gap: 5 },
  nameBeside: {
    flexDirection: 'row',
    gap: metrics.gap,
    justifyContent: 'flex-start',
    paddingHorizontal: 10,
  },
  chosen: { backgroundColor: colours.wash, borderColor: colours.accent },
  name: { fontSize: 13 },
}));

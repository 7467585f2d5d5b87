import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { Section } from '../../components/Section';
import { useRun } from '../../components/useRun';
import { useAppSelector, useFormats } from '../../store/hooks';
import { toTime } from '../../utils/times';
import { ChoiceRow } from './ChoiceRow';
import { changeDayStart } from './commands';

const HOURS = [0, 1, 2, 3, 4, 5, 6];

export function DayStartSection() {
  const { t } = useTranslation();
  const run = useRun();
  const formats = useFormats();
  const chosen = useAppSelector((state) => state.settings.dayStartHour);

  return (
    <Section title={t('settings.day')}>
      <Card>
        <ChoiceRow
          icon="sunrise"
          title={t('settings.dayStart.title')}
          detail={t('settings.dayStart.detail')}
        >
          {HOURS.map((dayStartHour) => (
            <Chip
              key={dayStartHour}
              label={formats.time(toTime(dayStartHour * 60))}
              selected={dayStartHour === chosen}
              onPress={() => run(changeDayStart(dayStartHour))}
            />
          ))}
        </ChoiceRow>
      </Card>
    </Section>
  );
}

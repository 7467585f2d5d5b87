import { useTranslation } from 'react-i18next';
import { useAppearance } from '../../components/appearance';
import { CardRows } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { Section } from '../../components/Section';
import { SwitchRow } from '../../components/SwitchRow';
import { useRun } from '../../components/useRun';
import { useAppSelector } from '../../store/hooks';
import { settingsSchema } from '../../types/settings';
import { ChoiceRow } from './ChoiceRow';
import { changeSettings } from './commands';

const THEMES = settingsSchema.shape.theme.options;

export function LookSection() {
  const { t } = useTranslation();
  const run = useRun();
  const settings = useAppSelector((state) => state.settings);
  const { dark, reducedMotion } = useAppearance();
  const reducedByPhone = reducedMotion && !settings.reducedMotion;

  return (
    <Section title={t('settings.look')}>
      <CardRows>
        <ChoiceRow
          icon={dark ? 'moon' : 'sun'}
          title={t('settings.theme.title')}
          detail={t('settings.theme.detail')}
        >
          {THEMES.map((theme) => (
            <Chip
              key={theme}
              label={t(`settings.theme.${theme}`)}
              selected={theme === settings.theme}
              onPress={() => run(changeSettings({ theme }))}
            />
          ))}
        </ChoiceRow>
        <SwitchRow
          icon="wind"
          title={t('settings.motion.title')}
          detail={t(reducedByPhone ? 'settings.motion.byPhone' : 'settings.motion.detail')}
          value={settings.reducedMotion}
          onChange={(value) => run(changeSettings({ reducedMotion: value }))}
        />
      </CardRows>
    </Section>
  );
}

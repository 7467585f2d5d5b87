import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PageHeader } from '../components/Header';
import { MinutesPicker } from '../components/MinutesPicker';
import { useNotify } from '../components/notices';
import { Page } from '../components/Page';
import { SaveButton } from '../components/SaveButton';
import { Section } from '../components/Section';
import { Text } from '../components/Text';
import { useSave } from '../components/useSave';
import { startFocus } from '../features/focus/commands';
import { TaskChoice } from '../features/focus/TaskChoice';
import { FOCUS_MINUTES } from '../types/focusSession';
import type { ScreenProps } from '../types/routes';

const { min, max, usual } = FOCUS_MINUTES;
const PRESETS = [5, 15, usual, 45, 60, 90];

export function FocusSetupScreen({ navigation, route }: ScreenProps<'FocusSetup'>) {
  const { t } = useTranslation();
  const notify = useNotify();
  const form = useForm<{ taskId: string | null; minutes: number }>({
    defaultValues: { taskId: route.params?.taskId ?? null, minutes: usual },
  });

  function showTimerAlone() {
    notify(null);
    navigation.replace('Focus');
  }
  const saving = useSave(
    form,
    ({ taskId, minutes }) => startFocus(taskId, minutes),
    showTimerAlone,
  );

  return (
    <Page
      header={<PageHeader leave="close" title={t('focus.setUp.title')} />}
      footer={<SaveButton label={t('focus.setUp.start')} saving={saving} />}
    >
      <Text>{t('focus.setUp.intro')}</Text>
      <Section title={t('focus.setUp.task')}>
        <Controller
          control={form.control}
          name="taskId"
          render={({ field }) => <TaskChoice taskId={field.value} onChange={field.onChange} />}
        />
      </Section>
      <Section title={t('focus.setUp.length')}>
        <Controller
          control={form.control}
          name="minutes"
          render={({ field: { value, onChange } }) => (
            <MinutesPicker
              value={value}
              onChange={onChange}
              presets={PRESETS}
              min={min}
              max={max}
            />
          )}
        />
      </Section>
    </Page>
  );
}

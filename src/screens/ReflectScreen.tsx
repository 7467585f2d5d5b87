import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FormField } from '../components/Field';
import { Page } from '../components/Page';
import { SaveButton } from '../components/SaveButton';
import { Section } from '../components/Section';
import { useLeaveGuard } from '../components/useLeaveGuard';
import { useSave } from '../components/useSave';
import { saveReflection } from '../features/reflect/commands';
import { DayInReview } from '../features/reflect/DayInReview';
import { ReflectHeader } from '../features/reflect/ReflectHeader';
import { useOpenedDay } from '../features/reflect/useOpenedDay';
import { reflectionSchema } from '../types/reflection';
import type { ScreenProps } from '../types/routes';

const resolver = zodResolver(reflectionSchema.pick({ gladNote: true }));

export function ReflectScreen({ navigation }: ScreenProps<'Reflect'>) {
  const { t } = useTranslation();
  const summary = useOpenedDay();
  const form = useForm({
    defaultValues: { gladNote: summary.reflection?.gladNote ?? '' },
    resolver,
  });
  const leave = useLeaveGuard(form.formState.isDirty);

  function goToToday() {
    leave();
    navigation.popTo('Tabs', { screen: 'Today' });
  }
  const saving = useSave(form, ({ gladNote }) => saveReflection(summary.day, gladNote), goToToday);

  return (
    <Page
      header={<ReflectHeader day={summary.day} />}
      footer={<SaveButton label={t('reflect.save')} saving={saving} />}
    >
      <DayInReview summary={summary} />
      <Section title={t('reflect.glad')}>
        <FormField
          control={form.control}
          name="gladNote"
          label={t('reflect.glad')}
          placeholder={t('reflect.gladHint')}
          multiline
          returnKeyType="done"
          submitBehavior="blurAndSubmit"
          style={styles.note}
        />
      </Section>
    </Page>
  );
}

const styles = StyleSheet.create({
  note: { minHeight: 48 },
});

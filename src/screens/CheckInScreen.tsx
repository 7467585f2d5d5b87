import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../components/Button';
import { FormField } from '../components/Field';
import { Page } from '../components/Page';
import { SaveButton } from '../components/SaveButton';
import { Section } from '../components/Section';
import { Text } from '../components/Text';
import { useClose } from '../components/useClose';
import { useLeaveGuard } from '../components/useLeaveGuard';
import { useSave } from '../components/useSave';
import { answersSchema, MIDDLING_ANSWERS, type CheckInAnswers } from '../features/checkIn/answers';
import { saveCheckIn } from '../features/checkIn/commands';
import { EnergySlider } from '../features/checkIn/EnergySlider';
import { MoodPicker } from '../features/checkIn/MoodPicker';
import { selectTodaysCheckIn } from '../features/checkIn/selectors';
import { useSkipOnLeave } from '../features/checkIn/useSkipOnLeave';
import { useAppSelector } from '../store/hooks';
import type { ScreenProps } from '../types/routes';

export function CheckInScreen({ navigation }: ScreenProps<'CheckIn'>) {
  const { t } = useTranslation();
  // Read once, so that the buttons keep their words while the screen slides away after a save.
  const [earlier] = useState(useAppSelector(selectTodaysCheckIn));
  const form = useForm<CheckInAnswers>({
    defaultValues: earlier ?? MIDDLING_ANSWERS,
    resolver: zodResolver(answersSchema),
  });
  const { field: mood } = useController({ control: form.control, name: 'mood' });
  const { field: energy } = useController({ control: form.control, name: 'energy' });
  const close = useClose();
  const leave = useLeaveGuard(form.formState.dirtyFields.note === true);
  const saving = useSave(
    form,
    (answers) => saveCheckIn(answers, earlier?.date),
    () => {
      leave();
      navigation.navigate('Tabs', { screen: 'Today' }, { pop: true });
    },
  );
  useSkipOnLeave(earlier === undefined);

  return (
    <Page
      header={
        <Button
          kind="link"
          label={t(earlier ? 'common.cancel' : 'common.skip')}
          onPress={close}
          style={styles.skip}
        />
      }
      footer={<SaveButton label={t(earlier ? 'common.save' : 'checkIn.start')} saving={saving} />}
    >
      <Text variant="title">{t('checkIn.title')}</Text>
      <Text>{t('checkIn.intro')}</Text>
      <Section title={t('checkIn.mood')}>
        <MoodPicker value={mood.value} onChange={mood.onChange} />
      </Section>
      <Section title={t('checkIn.energy')}>
        <EnergySlider value={energy.value} onChange={energy.onChange} />
      </Section>
      <FormField
        control={form.control}
        name="note"
        label={t('checkIn.note')}
        placeholder={t('checkIn.noteHint')}
        multiline
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  skip: { alignSelf: 'flex-end' },
});

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chip, ChipRow } from '../../components/Chip';
import { Field } from '../../components/Field';
import { RoundButton } from '../../components/RoundButton';
import { Checkbox } from '../../components/StatusMark';
import { Text, typeScale } from '../../components/Text';
import { useFormats } from '../../store/hooks';
import { metrics } from '../../theme';
import { PlanPicker } from '../taskForms/PlanPicker';
import { notesOf, replanned, type Draft } from './drafts';

type Props = {
  draft: Draft;
  onChange: (draft: Draft) => void;
  /** What is wrong with the title. */
  message?: string;
};

export function DraftCard({ draft, onChange, message }: Props) {
  const { t } = useTranslation();
  const formats = useFormats();
  const [renaming, setRenaming] = useState(false);
  const [picking, setPicking] = useState(false);
  const { title, keep, date, startTime } = draft;
  const day = date ? formats.day(date) : t('tasks.plan.basket');
  const time = startTime && formats.time(startTime);
  const showsField = keep && (renaming || message !== undefined);

  function pick() {
    Keyboard.dismiss();
    setPicking(true);
  }

  return (
    <Card style={styles.card}>
      <View style={styles.top}>
        <Checkbox
          status={keep ? 'done' : 'open'}
          label={t('ramble.draft.keep', { title })}
          onPress={() => onChange({ ...draft, keep: !keep })}
        />
        <View style={styles.title}>
          {showsField ? (
            <Field
              label={t('tasks.fields.title')}
              look="underlined"
              autoFocus
              returnKeyType="done"
              value={title}
              message={message}
              onChangeText={(typed) => onChange({ ...draft, title: typed })}
              onFocus={() => setRenaming(true)}
              onBlur={() => setRenaming(false)}
              style={styles.field}
            />
          ) : (
            <Text variant="row" colour={keep ? 'text' : 'soft'} style={styles.words}>
              {title}
            </Text>
          )}
        </View>
        {keep && !showsField && (
          <RoundButton
            kind="bare"
            icon="pencil"
            label={t('ramble.draft.rename', { title })}
            onPress={() => setRenaming(true)}
          />
        )}
      </View>
      {keep && !picking && (
        <View style={styles.chips}>
          {notesOf(draft) !== '' && <Text variant="detail">{t('ramble.draft.inNotes')}</Text>}
          <ChipRow>
            <Chip
              icon={date ? 'calendar' : 'basket'}
              label={day}
              spokenLabel={t('ramble.draft.day', { day, title })}
              onPress={pick}
            />
            {time && (
              <Chip
                icon="clock"
                label={time}
                spokenLabel={t('ramble.draft.time', { time, title })}
                onPress={pick}
              />
            )}
          </ChipRow>
        </View>
      )}
      {keep && picking && (
        <View style={styles.picker}>
          <PlanPicker
            plan={draft}
            onChange={(plan) => onChange(replanned(draft, plan))}
            offersBasket
          />
          <Button kind="link" label={t('common.done')} onPress={() => setPicking(false)} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4, padding: 6 },
  top: { alignItems: 'flex-start', flexDirection: 'row', gap: 4 },
  title: { flex: 1, paddingRight: 8 },
  words: { paddingVertical: 11 },
  field: { fontSize: typeScale.row.fontSize, minHeight: metrics.target, paddingVertical: 8 },
  chips: { gap: 8, paddingBottom: 8, paddingLeft: metrics.target + 4, paddingRight: 8 },
  picker: { gap: 8, paddingHorizontal: 6 },
});

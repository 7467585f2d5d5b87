import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from './Button';
import { Hint } from './Hint';
import type { Saving } from './useSave';

type Props = { label: string; saving: Saving; disabled?: boolean };

export function SaveButton({ label, saving: { save, notSaved }, disabled }: Props) {
  const { t } = useTranslation();
  return (
    <View style={styles.stack}>
      {notSaved && <Hint announced>{t('form.notSaved')}</Hint>}
      <Button
        kind="main"
        label={notSaved ? t('common.tryAgain') : label}
        disabled={disabled}
        onPress={save}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: 8 },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { metrics } from '../theme';
import { Field } from './Field';
import { Icon } from './Icon';
import { RoundButton } from './RoundButton';

type Props = {
  label: string;
  value: string;
  onChange: (text: string) => void;
  onSubmit?: () => void;
};

export function SearchField({ label, value, onChange, onSubmit }: Props) {
  const { t } = useTranslation();
  return (
    <View style={styles.frame}>
      <Field
        label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
        returnKeyType="done"
        style={styles.input}
      />
      <View style={styles.lens}>
        <Icon name="search" colour="soft" />
      </View>
      {value !== '' && (
        <View style={styles.clear}>
          <RoundButton
            kind="bare"
            icon="close"
            label={t('form.clear')}
            onPress={() => onChange('')}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'center' },
  input: { paddingHorizontal: metrics.target },
  lens: { left: 16, pointerEvents: 'none', position: 'absolute' },
  clear: { position: 'absolute', right: 2 },
});

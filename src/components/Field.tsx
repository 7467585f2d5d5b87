import { useState, type Ref } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { TextInput, View, type TextInputProps } from 'react-native';
import { typefaces } from '../config/fonts';
import { metrics } from '../theme';
import { themedStyles, useAppearance } from './appearance';
import { Hint } from './Hint';
import { pickStyles } from './pickStyles';

type FieldProps = TextInputProps & {
  label: string;
  look?: 'boxed' | 'underlined' | 'bare';
  /** What is wrong with the text. It goes above a tall field, whose end may be out of sight. */
  message?: string;
  /** For one long line of text, which Return still ends. */
  wraps?: boolean;
  ref?: Ref<TextInput>;
};

// There is no maxLength: it would drop the end of pasted text, and can cut an emoji in half.
export function Field({ label, look = 'boxed', message, wraps, style, ...input }: FieldProps) {
  const styles = useStyles();
  const { colours, dark } = useAppearance();
  const hint = message ? <Hint announced>{message}</Hint> : null;
  return (
    <View style={styles.field}>
      {input.multiline && hint}
      <TextInput
        aria-label={label}
        multiline={wraps}
        blurOnSubmit={!input.multiline}
        keyboardAppearance={dark ? 'dark' : 'light'}
        placeholderTextColor={colours.soft}
        selectionColor={`${colours.accent}99`}
        cursorColor={colours.accent}
        selectionHandleColor={colours.accent}
        style={[pickStyles(styles, 'input', look, { tall: input.multiline }), style]}
        {...input}
      />
      {!input.multiline && hint}
    </View>
  );
}

const LONGEST_ON_ONE_LINE = 32;

type FormFieldProps<Values extends FieldValues> = FieldProps & {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
};

export function FormField<Values extends FieldValues>({
  control,
  name,
  ...rest
}: FormFieldProps<Values>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  // A long title that is opened for editing wraps, so that all of it can be read.
  const [wraps] = useState(value.length > LONGEST_ON_ONE_LINE);
  return (
    <Field
      ref={ref}
      value={value}
      wraps={wraps}
      onChangeText={onChange}
      onBlur={onBlur}
      message={fieldState.error?.message}
      {...rest}
    />
  );
}

const useStyles = themedStyles((colours) => ({
  field: { gap: 8 },
  input: {
    color: colours.text,
    fontFamily: typefaces.medium,
    fontSize: 16,
    minHeight: 48,
    outlineStyle: 'solid',
    outlineWidth: 0,
    paddingVertical: 12,
  },
  boxed: {
    backgroundColor: colours.card,
    borderColor: colours.edge,
    borderRadius: metrics.fieldRadius,
    borderWidth: 1,
    paddingHorizontal: 14,
  },
  underlined: {
    borderBottomColor: colours.accent,
    borderBottomWidth: 1,
    fontFamily: typefaces.semibold,
    fontSize: 19,
    paddingHorizontal: 2,
  },
  bare: { paddingHorizontal: 0 },
  tall: { minHeight: 88, textAlignVertical: 'top' },
}));

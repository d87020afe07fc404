import { StyleSheet, TextInput } from 'react-native';
import { colors } from '../../theme.js';
import { Field, inputStyles } from './Field.js';

/** `onChange` gets the text, and `onSubmit` is Enter. Other props go to the TextInput. */
export function TextField({ label, hint, error, value, onChange, onSubmit, style, inputStyle, ...props }) {
  return (
    <Field label={label} hint={hint} error={error} style={style}>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        value={value ?? ''}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
        placeholderTextColor={colors.textSecondary}
        style={[
          inputStyles.box,
          inputStyles.text,
          props.multiline && styles.tall,
          error && inputStyles.invalid,
          inputStyle,
        ]}
        {...props}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  tall: { minHeight: 88, paddingTop: 12, paddingBottom: 12, textAlignVertical: 'top' },
});

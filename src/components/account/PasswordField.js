import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { TOUCH, colors } from '../../theme.js';
import { Field, IconButton, inputStyles } from '../base/index.js';

/** Masked until its eye is tapped. `isNew` lets a password manager suggest one. */
export function PasswordField({ label, hint, error, onChange, onSubmit, isNew, ...props }) {
  const [shown, setShown] = useState(false);
  return (
    <Field label={label} hint={hint} error={error}>
      <View style={styles.frame}>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          secureTextEntry={!shown}
          autoComplete={isNew ? 'new-password' : 'current-password'}
          autoCapitalize="none"
          autoCorrect={false}
          onChangeText={onChange}
          onSubmitEditing={onSubmit}
          style={[inputStyles.box, inputStyles.text, styles.input, error && inputStyles.invalid]}
          {...props}
        />
        <IconButton
          icon={shown ? 'eye-off-outline' : 'eye-outline'}
          label={`${shown ? 'Hide' : 'Show'} ${label.toLowerCase()}`}
          color={colors.textSecondary}
          onPress={() => setShown(!shown)}
          style={styles.eye}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'center' },
  input: { paddingRight: TOUCH + 4 },
  eye: { position: 'absolute', right: 2 },
});

import { useState } from 'react';
import { colors } from '../../theme.js';
import { IconButton, TextField } from '../base/index.js';

/** Masked until its eye is tapped. `isNew` lets a password manager suggest one. */
export function PasswordField({ isNew, ...field }) {
  const [shown, setShown] = useState(false);
  const eye = (
    <IconButton
      icon={shown ? 'eye-off-outline' : 'eye-outline'}
      label={`${shown ? 'Hide' : 'Show'} ${field.label.toLowerCase()}`}
      color={colors.textSecondary}
      onPress={() => setShown(!shown)}
    />
  );
  return (
    <TextField
      secureTextEntry={!shown}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      button={eye}
      {...field}
    />
  );
}

import { useImperativeHandle } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useFocusOnShow } from '../../hooks/useOverlays.js';
import { TOUCH, colors } from '../../theme.js';
import { Field, inputStyles } from './Field.js';

/** `onChange` gets the text, `onSubmit` is Enter, and `button` sits inside the box. Other props go to the TextInput. */
export function TextField({ label, hint, error, value, onChange, onSubmit, button, style, inputStyle, ref, ...props }) {
  const input = useFocusOnShow(props.autoFocus);
  useImperativeHandle(ref, () => input.current, [input]);
  return (
    <Field label={label} hint={hint} error={error} style={style}>
      <View style={styles.frame}>
        <TextInput
          ref={input}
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
            button && styles.besideButton,
            error && inputStyles.invalid,
            inputStyle,
          ]}
          {...props}
        />
        {button && <View style={styles.button}>{button}</View>}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'center' },
  besideButton: { paddingRight: TOUCH + 4 },
  button: { position: 'absolute', right: 2 },
  tall: { minHeight: 88, paddingTop: 12, paddingBottom: 12, textAlignVertical: 'top' },
});

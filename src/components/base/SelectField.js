import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from './AppText.js';
import { Field, inputStyles } from './Field.js';
import { Icon } from './Icon.js';
import { ChoiceMenu } from './MenuModal.js';
import { Tappable } from './Tappable.js';

/** One choice among more `options` (`{value, label, hint?}`) than chips would fit. */
export function SelectField({ label, hint, error, disabled, style, ...choice }) {
  const [open, setOpen] = useState(false);
  const chosen = choice.options.find(({ value }) => value === choice.value)?.label ?? 'Choose';
  return (
    <Field label={label} hint={hint} error={error} style={style}>
      <Tappable
        label={`${label}: ${chosen}`}
        disabled={disabled}
        onPress={() => setOpen(true)}
        style={[inputStyles.box, styles.box, error && inputStyles.invalid]}
      >
        <AppText numberOfLines={2} style={styles.text}>
          {chosen}
        </AppText>
        <Icon name="chevron-down" />
      </Tappable>
      {open && <ChoiceMenu title={label} {...choice} onClose={() => setOpen(false)} />}
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1, fontSize: 16 },
});

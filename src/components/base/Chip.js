import { StyleSheet } from 'react-native';
import { TOUCH, colors, radii } from '../../theme.js';
import { AppText } from './AppText.js';
import { Field } from './Field.js';
import { Icon } from './Icon.js';
import { Row } from './Layout.js';
import { Tappable } from './Tappable.js';

/** A plain button, or with `selected` a toggle. */
export function Chip({ text, icon, selected, onBackdrop, role = 'button', style, ...props }) {
  const [idle, chosen] = onBackdrop ? [colors.white, colors.accent] : [colors.surfaceMuted, colors.primary];
  const ink = selected && !onBackdrop ? colors.white : colors.text;
  return (
    <Tappable
      role={role}
      {...(role === 'button' ? { 'aria-pressed': selected } : { 'aria-checked': selected })}
      style={[styles.chip, { backgroundColor: selected ? chosen : idle }, style]}
      {...props}
    >
      {icon && <Icon name={icon} size={18} color={ink} />}
      <AppText variant="label" color={ink} numberOfLines={1} style={styles.text}>
        {text}
      </AppText>
    </Tappable>
  );
}

/** One choice among a few `options`: `{value, label, icon?}`. */
export function ChoiceField({ label, hint, error, options, value, onChange, disabled, style }) {
  return (
    <Field label={label} hint={hint} error={error} style={style}>
      <Row wrap gap={6} role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            role="radio"
            text={option.label}
            icon={option.icon}
            selected={option.value === value}
            disabled={disabled}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: TOUCH,
    minWidth: TOUCH,
    maxWidth: '100%',
    paddingHorizontal: 12,
    borderRadius: radii.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  text: { flexShrink: 1 },
});

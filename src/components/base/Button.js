import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, useRef } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { noteFocus } from '../../services/device/focus.js';
import { TOUCH, colors, fonts, radii } from '../../theme.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { Tappable } from './Tappable.js';

/** On white: `primary`, `quiet`, `link`, `danger`, `warning`. On the backdrop: `accent`, `glass`, `quiet`. */
const VARIANTS = {
  primary: { ground: colors.primary, ink: colors.white },
  accent: { ground: colors.accent, ink: colors.black },
  quiet: { ground: colors.surfaceMuted, ink: colors.text },
  glass: { ground: colors.shadow, ink: colors.white },
  link: { ground: 'transparent', ink: colors.primary },
  danger: { ground: colors.danger, ink: colors.white },
  warning: { ground: colors.dangerTint, ink: colors.danger },
};

/** A browser drops the focus of a button while it is busy. Gives a handler to call at each press. */
function useFocusAfter(busy) {
  const returnFocus = useRef(null);
  useEffect(() => {
    if (busy) return;
    returnFocus.current?.();
    returnFocus.current = null;
  }, [busy]);
  return () => (returnFocus.current = noteFocus());
}

/** `fill` shares a row's width. `label` replaces the title for screen readers. */
export function Button({ title, icon, variant = 'primary', busy, disabled, fill, style, onPress, ...props }) {
  const { ground, ink } = VARIANTS[variant];
  const notePress = useFocusAfter(busy);

  function press(event) {
    notePress();
    onPress?.(event);
  }

  return (
    <Tappable
      disabled={disabled || busy}
      aria-busy={busy}
      onPress={press}
      style={[styles.button, { backgroundColor: ground }, styles[variant], fill && styles.fill, style]}
      {...props}
    >
      {variant === 'accent' && <LinearGradient colors={colors.hero} style={styles.gradient} />}
      {busy ? <ActivityIndicator aria-hidden color={ink} /> : icon && <Icon name={icon} size={20} color={ink} />}
      <AppText color={ink} style={styles.title}>
        {title}
      </AppText>
    </Tappable>
  );
}

/** A round button with only an icon, so it must have a `label`. */
export function IconButton({
  icon,
  label,
  onBackdrop,
  color = onBackdrop ? colors.white : colors.text,
  style,
  ...props
}) {
  return (
    <Tappable
      label={label}
      style={[styles.round, onBackdrop && styles.roundGlass, style]}
      pressedStyle={styles.roundPressed}
      {...props}
    >
      <Icon name={icon} color={color} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH + 2,
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: radii.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  glass: { borderWidth: 1.5, borderColor: colors.glassBorder },
  fill: { flexGrow: 1, flexShrink: 1 },
  gradient: { position: 'absolute', inset: 0, borderRadius: radii.control },
  title: { fontFamily: fonts.black, fontSize: 14, textAlign: 'center', flexShrink: 1 },
  round: { width: TOUCH, height: TOUCH, borderRadius: TOUCH / 2, alignItems: 'center', justifyContent: 'center' },
  roundGlass: { backgroundColor: colors.ring },
  roundPressed: { backgroundColor: colors.accent, transform: [{ scale: 0.92 }] },
});

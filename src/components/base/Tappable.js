import { Platform, Pressable, StyleSheet } from 'react-native';
import { pressOnLift } from '../../services/device/taps.js';

/**
 * Anything that can be tapped: it has a role, and shows that it is pressed or disabled. An `eager` one, for what a
 * thumb taps all night, answers sooner in a phone's browser, even with another finger down, and takes no focus there.
 */
export function Tappable({ role = 'button', label, disabled, eager, style, pressedStyle = styles.pressed, ...props }) {
  // react-native-web answers Space only on buttons, but it is the key for checkboxes, radios and tabs too.
  function pressOnSpace(event) {
    if (event.key !== ' ' || disabled) return;
    event.preventDefault();
    props.onPress?.(event);
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      // Phones have no pressed state for a screen reader to tell.
      aria-selected={Platform.OS === 'web' ? undefined : props['aria-pressed']}
      disabled={disabled}
      onKeyDown={Platform.OS === 'web' && role !== 'button' ? pressOnSpace : undefined}
      onTouchEnd={eager && !disabled ? pressOnLift(props.onPress) : undefined}
      style={({ pressed }) => [style, pressed && pressedStyle, disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.75, transform: [{ scale: 0.98 }] },
  disabled: { opacity: 0.5 },
});

import { StyleSheet } from 'react-native';
import { browserTextScale } from '../../services/device/textScale.js';
import { colors, fonts, radii } from '../../theme.js';
import { AppText } from './AppText.js';
import { Stack } from './Layout.js';

/** A control with its label above, and its error or hint below. */
export function Field({ label, hint, error, style, children }) {
  return (
    <Stack gap={6} style={style}>
      {Boolean(label) && <AppText variant="label">{label}</AppText>}
      {children}
      {error ? (
        <AppText role="alert" variant="label" color={colors.danger}>
          {error}
        </AppText>
      ) : (
        Boolean(hint) && <AppText variant="caption">{hint}</AppText>
      )}
    </Stack>
  );
}

export const inputStyles = StyleSheet.create({
  box: {
    minHeight: 48,
    minWidth: 0,
    paddingLeft: 12,
    paddingRight: 12,
    borderRadius: radii.control,
    borderWidth: 1.5,
    borderStyle: 'solid',
    borderColor: colors.inputBorder,
    backgroundColor: colors.surfaceMuted,
    outlineColor: colors.primary,
  },
  // Below 16, Safari zooms the page when the field is focused.
  text: { fontFamily: fonts.medium, fontSize: 16 * browserTextScale, color: colors.text },
  invalid: { borderColor: colors.danger, backgroundColor: colors.dangerTint },
});

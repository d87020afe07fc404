import { StyleSheet, Text } from 'react-native';
import { browserTextScale } from '../../services/device/textScale.js';
import { colors, fonts } from '../../theme.js';

/** What a phone does to a text when its user wants it larger. */
function enlarged(style, { allowFontScaling = true, maxFontSizeMultiplier = Infinity }) {
  if (browserTextScale === 1 || !allowFontScaling) return style;
  const scale = Math.min(browserTextScale, maxFontSizeMultiplier);
  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  return [style, { fontSize: fontSize * scale, lineHeight: lineHeight && lineHeight * scale }];
}

/** All text goes through here, which gives it Montserrat. `variant` names one of the styles below. */
export function AppText({ variant = 'body', color, center, style, ...props }) {
  const extras = [color && { color }, center && styles.center, props.numberOfLines > 1 && styles.clamped];
  return <Text style={enlarged([styles[variant], extras, style], props)} {...props} />;
}

const styles = StyleSheet.create({
  title: { fontFamily: fonts.black, fontSize: 22, letterSpacing: -0.4, color: colors.text },
  heading: { fontFamily: fonts.black, fontSize: 17, color: colors.text },
  strong: { fontFamily: fonts.bold, fontSize: 15, color: colors.text },
  body: { fontFamily: fonts.medium, fontSize: 15, color: colors.text },
  caption: { fontFamily: fonts.medium, fontSize: 13, color: colors.textSecondary },
  label: { fontFamily: fonts.bold, fontSize: 13, color: colors.textSecondary },
  overline: { fontFamily: fonts.bold, fontSize: 12, textTransform: 'uppercase', color: colors.textSecondary },
  center: { textAlign: 'center' },
  // A browser would let one long word push clamped text out of its row.
  clamped: { minWidth: 0 },
});

import { Platform, StyleSheet, View } from 'react-native';
import { colors, fonts } from '../../theme.js';
import { AppText } from '../base/AppText.js';
import { Icon } from '../base/Icon.js';

/** Text on a slide. Its size is fitted to the screen, so the system's text size does not apply. */
export function SlideText({ size, weight = 'bold', color = colors.white, align, style, ...props }) {
  const type = { fontSize: size, lineHeight: size * 1.22, color, textAlign: align };
  return <AppText allowFontScaling={false} style={[styles.text, styles[weight], type, style]} {...props} />;
}

/** Takes its full room even before the icon font has loaded, so that text fitted beside it still fits afterwards. */
export const SlideIcon = ({ size, color = colors.white, style, ...props }) => (
  <View style={[styles.icon, { width: size, height: size }, style]}>
    <Icon size={size} color={color} {...props} />
  </View>
);

const styles = StyleSheet.create({
  // In a browser one long word would widen its row, and scripts that Montserrat lacks would come out thin.
  text: Platform.OS === 'web' ? { minWidth: 0, fontWeight: '700', fontSynthesis: 'none' } : {},
  bold: { fontFamily: fonts.bold },
  black: { fontFamily: fonts.black },
  icon: { alignItems: 'center', justifyContent: 'center' },
});

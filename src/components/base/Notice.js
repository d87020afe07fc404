import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../theme.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { Row } from './Layout.js';

const TONES = {
  danger: { ground: colors.dangerTint, ink: colors.danger, icon: 'alert-circle' },
  warning: { ground: colors.accentTint, ink: colors.accentText, icon: 'alert' },
  good: { ground: colors.primaryTint, ink: colors.primary, icon: 'check-circle' },
  info: { ground: colors.surfaceMuted, ink: colors.text, icon: 'information-outline' },
  offline: { ground: colors.accent, ink: colors.black, icon: 'cloud-off-outline' },
};

/** A message in its place on the page, with any buttons as children. With no text it draws nothing. */
export function Notice({ text, tone = 'danger', icon = TONES[tone].icon, style, children }) {
  if (!text) return null;
  const { ground, ink } = TONES[tone];
  return (
    <View style={[styles.notice, { backgroundColor: ground }, style]}>
      <Row gap={10} role={tone === 'danger' ? 'alert' : 'status'}>
        <Icon name={icon} size={20} color={ink} />
        <AppText variant="strong" color={ink} style={styles.text}>
          {text}
        </AppText>
      </Row>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: 12, paddingVertical: 9, gap: 8, borderRadius: radii.control },
  text: { flex: 1, fontSize: 14 },
});

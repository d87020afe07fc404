import { StyleSheet, View } from 'react-native';
import { colors, fonts, radii } from '../../theme.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';

const TONES = {
  accent: { ground: colors.accent, ink: colors.black },
  good: { ground: colors.primaryTint, ink: colors.primary },
  neutral: { ground: colors.surfaceMuted, ink: colors.textSecondary },
  warning: { ground: colors.accentTint, ink: colors.accentText },
  danger: { ground: colors.dangerTint, ink: colors.danger },
  live: { ground: colors.danger, ink: colors.white },
};

export function Badge({ text, tone = 'accent', icon, style }) {
  const { ground, ink } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: ground }, style]}>
      {icon && <Icon name={icon} size={13} color={ink} />}
      <AppText color={ink} numberOfLines={1} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

/** The amber heading over a group of cards. */
export function GroupPill({ text }) {
  return (
    <View style={styles.pill}>
      <AppText role="heading" aria-level={2} color={colors.black} style={[styles.text, styles.pillText]}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: radii.badge,
  },
  text: { fontFamily: fonts.black, fontSize: 12, textTransform: 'uppercase', flexShrink: 1 },
  pill: {
    alignSelf: 'flex-start',
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: radii.control,
    backgroundColor: colors.pill,
  },
  pillText: { fontSize: 13 },
});

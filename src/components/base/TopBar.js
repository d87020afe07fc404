import { StyleSheet, View } from 'react-native';
import { useGoBack } from '../../hooks/useGoBack.js';
import { useLayout } from '../../hooks/useLayout.js';
import { colors, radii } from '../../theme.js';
import { AppText } from './AppText.js';
import { Badge } from './Badge.js';
import { IconButton } from './Button.js';
import { Stack } from './Layout.js';

const ROOM_FOR_LARGE = 500;

/** `actions` are `{icon, label, onPress}`; falsy ones are skipped. */
export function TopBar({ title, badge, badgeTone, actions = [], back = true }) {
  const { isPhone, height } = useLayout();
  const isLarge = !isPhone && height >= ROOM_FOR_LARGE;
  const goBack = useGoBack();
  return (
    <View role="banner" style={[styles.bar, isLarge && styles.barWide]}>
      <Stack fill gap={2}>
        <AppText
          role="heading"
          aria-level={1}
          variant="title"
          color={colors.white}
          numberOfLines={isPhone ? 2 : 1}
          maxFontSizeMultiplier={1.3}
          style={isLarge && styles.titleWide}
        >
          {title}
        </AppText>
        {Boolean(badge) && <Badge text={badge} tone={badgeTone} />}
      </Stack>
      {actions.filter(Boolean).map((action) => (
        <IconButton key={action.label} onBackdrop {...action} />
      ))}
      {back && <IconButton onBackdrop icon="arrow-left" label="Go back" onPress={goBack} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 68,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: 14,
    paddingRight: 10,
    paddingVertical: 8,
    borderRadius: radii.card,
    borderWidth: 1.5,
    borderColor: colors.glassBorder,
    backgroundColor: colors.glass,
  },
  barWide: { gap: 10, paddingLeft: 20, paddingRight: 16, borderRadius: radii.tile },
  titleWide: { fontSize: 32, letterSpacing: -1 },
});

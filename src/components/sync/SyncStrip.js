import { StyleSheet, View } from 'react-native';
import { TOUCH, colors, radii } from '../../theme.js';
import { AppText, Icon, Row, Tappable } from '../base/index.js';

const TONES = {
  quiet: { ground: 'transparent', ink: colors.rising },
  offline: { ground: colors.accent, ink: colors.black },
  warning: { ground: colors.accentTint, ink: colors.accentText },
  danger: { ground: colors.danger, ink: colors.white },
};
// The tap area reaches this far into the gaps above and below.
const REACH = 5;

/** Always one line of the same height, whatever it says. */
export function SyncStrip({ tone, icon, text, more, onPress }) {
  const { ground, ink } = TONES[tone];
  const Frame = onPress ? Tappable : View;
  return (
    <View role="status" aria-live={tone === 'quiet' ? 'off' : 'polite'} style={styles.place}>
      <Frame onPress={onPress} style={styles.reach}>
        <Row style={[styles.strip, { backgroundColor: ground }]}>
          <Icon name={icon} size={20} color={ink} />
          <AppText variant="strong" color={ink} numberOfLines={1} maxFontSizeMultiplier={1.3} style={styles.text}>
            {text}
          </AppText>
          {more && <Icon name="alert" label="More needs attention" size={20} color={ink} />}
          {Boolean(onPress) && <Icon name="chevron-right" size={20} color={ink} />}
        </Row>
      </Frame>
    </View>
  );
}

const styles = StyleSheet.create({
  place: { marginVertical: -REACH },
  reach: { paddingVertical: REACH, borderRadius: radii.control },
  strip: { height: TOUCH - 2 * REACH, paddingLeft: 12, paddingRight: 6, borderRadius: radii.control },
  text: { flex: 1, fontSize: 14 },
});

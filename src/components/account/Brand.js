import { Image, StyleSheet, View } from 'react-native';
import { colors } from '../../theme.js';
import { AppText, Badge, Icon, Row, Stack } from '../base/index.js';

const MARK = require('../../../assets/mark.png');

const PROMISES = [
  { icon: 'television-play', text: 'Slides on the TV, driven from your phone' },
  { icon: 'checkbox-marked-outline', text: 'Quick scoring, even when the Wi-Fi drops' },
  { icon: 'trophy', text: 'A league table that keeps itself' },
];

/** The mark and the name. `large` stands beside the form, and has room to say what Tallyho does. */
export function Brand({ large }) {
  const size = large ? 132 : 96;
  return (
    <Stack gap={28} fill={large}>
      <Stack gap={6} style={!large && styles.centred}>
        <View style={[styles.disc, { width: size, height: size }]}>
          <Image source={MARK} aria-hidden style={{ width: size * 1.2, height: size * 1.2 }} />
        </View>
        <AppText
          role="heading"
          aria-level={1}
          variant="title"
          color={colors.white}
          allowFontScaling={false}
          style={[styles.name, large && styles.largeName]}
        >
          TALLYHO
        </AppText>
        <Badge text="Run your pub quiz" style={!large && styles.badge} />
      </Stack>
      {large && (
        <Stack gap={14}>
          {PROMISES.map(({ icon, text }) => (
            <Row key={icon} gap={14}>
              <Icon name={icon} size={26} color={colors.accent} />
              <AppText variant="strong" color={colors.white} style={styles.promise}>
                {text}
              </AppText>
            </Row>
          ))}
        </Stack>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center' },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 999,
    borderWidth: 1.5,
    borderColor: colors.glassBorder,
    backgroundColor: colors.glass,
  },
  name: { fontSize: 44, letterSpacing: -1.5 },
  largeName: { fontSize: 64, letterSpacing: -2.5 },
  badge: { alignSelf: 'center' },
  promise: { flex: 1, fontSize: 17 },
});

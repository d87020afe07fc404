import { Suspense, lazy } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme.js';

// Fetched only when a code is drawn, so that screens which merely preview a slide do not carry it. If the network
// fails just then, an empty card is better than the end of the show.
const QrCode = lazy(() => import('react-native-qrcode-svg').catch(() => ({ default: () => null })));

/** A QR code on a white card, whose margin is the quiet zone that scanners need. */
export function QrCard({ value, label, size }) {
  return (
    <View accessible role="img" aria-label={label} style={[styles.card, { width: size, borderRadius: size * 0.07 }]}>
      <Suspense>
        <QrCode value={value} size={Math.round(size * 0.8)} color={colors.black} backgroundColor={colors.white} />
      </Suspense>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { aspectRatio: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.white },
});

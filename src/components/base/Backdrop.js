import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme.js';

export function Backdrop({ style, children }) {
  return (
    <LinearGradient colors={colors.backdrop} style={[styles.backdrop, style]}>
      {children}
    </LinearGradient>
  );
}

/** The faint marks that glasses leave, in the top right corner of their parent. `size` is the widest ring's. */
export function Rings({ size = 420 }) {
  return (
    <View aria-hidden style={styles.rings}>
      {[1, 0.62, 0.28].map((share) => {
        const width = size * share;
        const place = { width, height: width, top: size * 0.14 - width / 2, right: size * 0.18 - width / 2 };
        return <View key={share} style={[styles.ring, place, { borderWidth: size / 240 }]} />;
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colors.backdrop[1] },
  rings: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  ring: { position: 'absolute', borderRadius: 9999, borderColor: colors.ring },
});

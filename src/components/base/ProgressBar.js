import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme.js';

export function ProgressBar({ label, done, total }) {
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={done}
      style={styles.track}
    >
      <View style={[styles.done, { width: `${total > 0 ? (100 * done) / total : 0}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: 4, overflow: 'hidden', backgroundColor: colors.border },
  done: { height: '100%', borderRadius: 4, backgroundColor: colors.primary },
});

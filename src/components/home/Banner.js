import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout.js';
import { Card } from '../base/index.js';

/** A striped card across Home. Its `actions` go under its words on a phone, and beside them where there is room. */
export function Banner({ actions, children }) {
  const { isWide } = useLayout();
  return (
    <Card stripe style={isWide && styles.across}>
      <View style={isWide && styles.words}>{children}</View>
      <View style={isWide && styles.actions}>{actions}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  across: { flexDirection: 'row', alignItems: 'center', gap: 20, padding: 18 },
  words: { flex: 1 },
  actions: { width: 340 },
});

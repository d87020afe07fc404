import { Children, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout.js';
import { colors } from '../../theme.js';

/** Side by side, centred on one line. `fill` takes the room that is left. */
export function Row({ gap = 8, wrap, fill, style, ...props }) {
  return <View style={[styles.row, { gap }, wrap && styles.wrap, fill && styles.fill, style]} {...props} />;
}

export function Stack({ gap = 10, fill, style, ...props }) {
  return <View style={[{ gap }, fill && styles.fill, style]} {...props} />;
}

/** Words with their `actions` beside them, or under them where larger text leaves the words less than `least`. */
export function ActionRow({ least, gap = 0, actions, children }) {
  const { fontScale } = useLayout();
  return (
    <Row wrap gap={gap} style={styles.toEnd}>
      <View style={[styles.words, { flexBasis: least * fontScale }]}>{children}</View>
      <Row gap={0}>{actions}</Row>
    </Row>
  );
}

/** Lays its children out in equal columns. */
export function Columns({ count, gap = 10, children }) {
  return (
    <View style={[styles.columns, { margin: -gap / 2 }]}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={{ width: `${Math.floor(1e5 / count) / 1e3}%`, padding: gap / 2 }}>
          {child}
        </View>
      ))}
    </View>
  );
}

/** Draws its first `count` children at once and the rest soon after, so a long list opens as quickly as a short one. */
export function TopFirst({ count = 8, children }) {
  return Children.toArray(children).slice(0, useDeferredValue(Infinity, count));
}

export const Divider = () => <View style={styles.divider} />;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  fill: { flex: 1, minWidth: 0 },
  toEnd: { justifyContent: 'flex-end' },
  words: { flexGrow: 1, flexShrink: 1 },
  columns: { flexDirection: 'row', flexWrap: 'wrap' },
  divider: { height: 1, backgroundColor: colors.border },
});

import { Platform, StyleSheet } from 'react-native';
import { useLayout } from '../../hooks/useLayout.js';
import { AppText } from '../base/index.js';

/** A team's name in a row of fixed height. A word that is too long ends in an ellipsis rather than break. */
export function NameText({ oneLine, style, ...props }) {
  // Phones can only do that on a single line.
  const mightBreak = useLayout().hasLargeText && Platform.OS !== 'web';
  return (
    <AppText variant="strong" numberOfLines={oneLine || mightBreak ? 1 : 2} style={[styles.name, style]} {...props} />
  );
}

const styles = StyleSheet.create({
  name: { fontSize: 14, ...Platform.select({ web: { wordWrap: 'normal' } }) },
});

import { StyleSheet } from 'react-native';
import { colors } from '../../theme.js';
import { Row } from '../base/index.js';

/** The colour of text on a plate of each tone. */
export const PLATE_INKS = { glass: colors.white, empty: colors.white, white: colors.text, lit: colors.black };

/** The rounded bar under an option, a clue, an answer or a team. Its padding follows the `size` of its text. */
export function Plate({ tone = 'glass', size, style, ...props }) {
  const shape = { paddingHorizontal: Math.min(30, size * 0.7), borderRadius: Math.min(24, size * 0.7) };
  return <Row gap={size * 0.4} style={[styles.plate, styles[tone], shape, style]} {...props} />;
}

const styles = StyleSheet.create({
  plate: { borderWidth: 2, borderColor: 'transparent' },
  glass: { backgroundColor: colors.glass },
  empty: { borderStyle: 'dashed', borderColor: colors.glassBorder },
  white: { backgroundColor: colors.white },
  lit: { backgroundColor: colors.accent },
});

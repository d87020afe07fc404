import { StyleSheet } from 'react-native';
import { TOUCH, colors, radii } from '../../../theme.js';

export const CELL_GAP = 6;

/** How far large text grows where its room cannot: in cells, on keys and in a phone's grid. */
export const TIGHT_SCALE = 1.3;

const WIDTHS = { points: 58, total: 76 };

export const cellWidth = (part) => WIDTHS[part] ?? TOUCH;

export const cellStyles = StyleSheet.create({
  box: {
    width: TOUCH,
    height: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 2,
    borderColor: colors.inputBorder,
    backgroundColor: colors.white,
  },
});

import { colors } from '@tallyho/rules/palette';
import { Platform } from 'react-native';

export { colors, hues, inkOn, tintOf } from '@tallyho/rules/palette';

// A browser would draw scripts that Montserrat lacks in a serif.
const family = (name) => (Platform.OS === 'web' ? `${name}, system-ui, sans-serif` : name);

export const fonts = {
  medium: family('Montserrat_500Medium'),
  bold: family('Montserrat_700Bold'),
  black: family('Montserrat_900Black'),
};

export const radii = { badge: 6, control: 12, search: 16, card: 20, tile: 24, panel: 35 };

export const widths = { phone: 600, columns: 768, reading: 760, content: 1200, grid: 1400, modal: 400, wideModal: 650 };

/** The least size of anything that can be tapped. */
export const TOUCH = 44;

export const cardShadow = { boxShadow: `0 3px 8px ${colors.shadow}` };

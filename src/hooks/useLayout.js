import { useWindowDimensions } from 'react-native';
import { browserTextScale } from '../services/device/textScale.js';
import { widths } from '../theme.js';

const LARGE_TEXT = 1.2;

/** `fontScale` is the user's text size, on phones and in browsers alike. */
export function useLayout() {
  const { width, height, fontScale: systemScale } = useWindowDimensions();
  const fontScale = systemScale * browserTextScale;
  return {
    width,
    height,
    fontScale,
    hasLargeText: fontScale > LARGE_TEXT,
    isPhone: width < widths.phone,
    isWide: width > widths.columns,
  };
}

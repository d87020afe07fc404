import { useWindowDimensions } from 'react-native';
import { widths } from '../theme.js';

export function useLayout() {
  const { width, height } = useWindowDimensions();
  return { width, height, isPhone: width < widths.phone, isWide: width > widths.columns };
}

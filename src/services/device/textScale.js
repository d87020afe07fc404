import { Platform } from 'react-native';

const USUAL_SIZE = 16;

/**
 * How far a browser's font size setting enlarges text, as the page opened. react-native-web sizes text in pixels and so
 * ignores it, where a phone scales text by itself.
 */
export const browserTextScale =
  Platform.OS === 'web' ? Math.max(1, parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_SIZE) : 1;

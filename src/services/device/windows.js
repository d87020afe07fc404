import { Platform } from 'react-native';

/** Opens a path of the app in a window that can be dragged to another screen. Null on phones. */
export const openWindow =
  Platform.OS === 'web' ? (path) => window.open(path, '_blank', 'popup,width=1200,height=800') : null;

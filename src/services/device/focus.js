import { Platform } from 'react-native';

/** Notes what has a browser's focus. Gives the way to hand it back, should it have been dropped. */
export function noteFocus() {
  if (Platform.OS !== 'web') return () => {};
  const holder = document.activeElement;
  return () => void (document.activeElement === document.body && holder.focus());
}

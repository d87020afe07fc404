import { selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';

/** A light tick under the finger, on devices that can give one. */
export function tick() {
  if (Platform.OS === 'web') navigator.vibrate?.(8);
  else selectionAsync().catch(() => {});
}

import { Platform } from 'react-native';

/** Calls back with `(key, text)` when another window writes to the storage, or with null text when it removes. */
export function onStorageChange(listener) {
  if (Platform.OS !== 'web') return () => {};
  const tell = ({ key, newValue }) => key && listener(key, newValue);
  addEventListener('storage', tell);
  return () => removeEventListener('storage', tell);
}

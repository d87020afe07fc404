import { Platform } from 'react-native';

/** Has a browser ask before the page is closed or loaded again. Gives the way to stop. */
export function askBeforeUnload() {
  if (Platform.OS !== 'web') return;
  const ask = (event) => event.preventDefault();
  addEventListener('beforeunload', ask);
  return () => removeEventListener('beforeunload', ask);
}

import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';

// Browsers refuse over plain http, in a hidden tab and on a low battery. The show goes on without.
const ignore = () => {};

/** Stops the screen from sleeping, until the function that it gives is called. Each holder has its own `tag`. */
export function keepAwake(tag) {
  let granted = activateKeepAwakeAsync(tag).catch(ignore);
  // A browser takes the lock away whenever the tab is hidden.
  const watcher = AppState.addEventListener('change', (state) => {
    if (state === 'active') granted = activateKeepAwakeAsync(tag).catch(ignore);
  });
  return () => {
    watcher.remove();
    granted.then(() => deactivateKeepAwake(tag)).catch(ignore);
  };
}

import { useEffect, useSyncExternalStore } from 'react';
import { canGoFullScreen, isFullScreen, setFullScreen, watchFullScreen } from '../services/device/fullScreen.js';

const enter = () => setFullScreen(true);
const toggle = () => setFullScreen(!isFullScreen());

/** Full screen ends when the calling screen is left. */
export function useFullScreen() {
  const active = useSyncExternalStore(watchFullScreen, isFullScreen);
  useEffect(() => () => setFullScreen(false), []);
  return { available: canGoFullScreen(), active, enter, toggle };
}

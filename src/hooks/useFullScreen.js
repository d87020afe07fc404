import { useEffect, useSyncExternalStore } from 'react';
import { canGoFullScreen, isFullScreen, setFullScreen, watchFullScreen } from '../services/device/fullScreen.js';

const enter = () => setFullScreen(true);
const leave = () => setFullScreen(false);

const ENTER = { icon: 'fullscreen', label: 'Full screen', onPress: enter };
const LEAVE = { icon: 'fullscreen-exit', label: 'Leave full screen', onPress: leave };

/** `button` has the props of a button that goes in or out. Full screen ends when the calling screen is left. */
export function useFullScreen() {
  const active = useSyncExternalStore(watchFullScreen, isFullScreen);
  useEffect(() => leave, []);
  return { available: canGoFullScreen(), enter, button: active ? LEAVE : ENTER };
}

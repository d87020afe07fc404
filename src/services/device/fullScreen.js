import { Platform } from 'react-native';

/** A browser's full screen. An iPhone's Safari has none, and the phone app has only its bars to hide. */
export const canGoFullScreen = () => Platform.OS === 'web' && Boolean(document.fullscreenEnabled);

export const isFullScreen = () => canGoFullScreen() && document.fullscreenElement !== null;

/** Works only in answer to a click or a key. A refusal leaves the window as it is. */
export function setFullScreen(wanted) {
  if (!canGoFullScreen() || wanted === isFullScreen()) return;
  (wanted ? document.documentElement.requestFullscreen() : document.exitFullscreen()).catch(() => {});
}

export function watchFullScreen(onChange) {
  if (!canGoFullScreen()) return () => {};
  document.addEventListener('fullscreenchange', onChange);
  return () => document.removeEventListener('fullscreenchange', onChange);
}

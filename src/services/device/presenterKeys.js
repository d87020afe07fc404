import { Platform } from 'react-native';

/** Calls `onKey(key)`, in lower case, for each press on a browser's keyboard or clicker. It gives whether it used the key. */
export function watchPresenterKeys(onKey) {
  if (Platform.OS !== 'web') return () => {};

  function onKeyDown(event) {
    // A key that is held down must not run through the answers.
    if (event.repeat || event.ctrlKey || event.metaKey || event.altKey) return;
    if (event.key === ' ' && event.target.closest('button')) return;
    if (onKey(event.key.toLowerCase())) event.preventDefault();
  }
  window.addEventListener('keydown', onKeyDown);
  return () => window.removeEventListener('keydown', onKeyDown);
}

import NetInfo from '@react-native-community/netinfo';
import { AppState, Platform } from 'react-native';

// Its own probe would call a third party. Whether our server answers is found out by calling it.
NetInfo.configure({ reachabilityShouldRun: () => false });

function onSystemChange(listener) {
  if (Platform.OS !== 'web') return NetInfo.addEventListener(() => listener());
  // In Chromium, NetInfo listens for changes of speed instead of these two.
  const names = ['online', 'offline'];
  names.forEach((name) => addEventListener(name, listener));
  return () => names.forEach((name) => removeEventListener(name, listener));
}

/** Calls back whenever the network may have come or gone, as it may while the app sleeps. Gives the way to stop. */
export function onNetworkChange(listener) {
  const stop = onSystemChange(listener);
  const waking = AppState.addEventListener('change', (state) => state === 'active' && listener());
  return () => {
    stop();
    waking.remove();
  };
}

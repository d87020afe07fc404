import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState, Platform } from 'react-native';

/** Reloads what is on show when the app or the network comes back. React Query hears only a browser's events. */
export function refetchOnReturn() {
  if (Platform.OS === 'web') return;
  AppState.addEventListener('change', (state) => focusManager.setFocused(state !== 'background'));
  NetInfo.addEventListener(({ isConnected }) => onlineManager.setOnline(isConnected !== false));
}

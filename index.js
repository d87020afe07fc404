import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import App from './App.js';
import { newId } from './src/services/device/ids.js';
import { onNetworkChange } from './src/services/device/network.js';
import { onStorageChange } from './src/services/device/otherWindows.js';
import { refetchOnReturn } from './src/services/device/refetching.js';
import { keepAppOffline } from './src/services/device/serviceWorker.js';
import { tokenStorage } from './src/services/device/tokenStorage.js';
import { createServices } from './src/services/index.js';
import { forgetPicturesAtSignOut } from './src/services/pictureService.js';

function startServices(serverUrl) {
  const services = createServices({
    serverUrl,
    fetch: (url, options) => fetch(url, options),
    WebSocket,
    storage: AsyncStorage,
    tokenStorage,
    newId,
    onNetworkChange,
    onStorageChange,
  });
  forgetPicturesAtSignOut(services.session);
  return services;
}

// A phone has no origin of its own to fall back on.
const serverUrl = process.env.EXPO_PUBLIC_API_URL || globalThis.location?.origin;
const services = serverUrl && startServices(serverUrl);

refetchOnReturn();
keepAppOffline();
registerRootComponent(() => <App services={services} />);

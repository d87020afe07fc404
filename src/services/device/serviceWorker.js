// A new build waits behind the old one, which goes on serving the windows that run it. It takes over once they have
// all closed, or as soon as the only window has just been opened.
import { MINUTE, SECOND } from '@tallyho/rules/time';
import { Platform } from 'react-native';

const WINDOW_LOCK = 'tallyho.window';
const CHECK_EVERY = 3 * SECOND;

async function isOnlyWindow() {
  const { held } = await navigator.locks.query();
  return held.filter((lock) => lock.name === WINDOW_LOCK).length === 1;
}

async function register(isUnused) {
  const { serviceWorker } = navigator;
  const registration = await serviceWorker.register('/app/sw.js', { scope: '/' });

  async function switchIfHarmless() {
    if (!registration.waiting || !serviceWorker.controller || !isUnused() || !(await isOnlyWindow())) return;
    serviceWorker.addEventListener('controllerchange', () => location.reload());
    registration.waiting.postMessage({ type: 'SKIP_WAITING' });
  }

  const watchInstall = () => registration.installing?.addEventListener('statechange', switchIfHarmless);
  registration.addEventListener('updatefound', watchInstall);
  watchInstall();
  await switchIfHarmless();
  await registration.update();
}

/** A first visit's install is thrown away if the network drops, so it is tried again until there is a build. */
async function registerUntilInstalled(isUnused) {
  // With no network, the build that is installed stays.
  await register(isUnused).catch(() => {});
  const watcher = setInterval(async () => {
    const registration = await navigator.serviceWorker.getRegistration();
    if (registration?.active) clearInterval(watcher);
    else if (!registration?.installing) register(isUnused).catch(() => {});
  }, CHECK_EVERY);
}

/** Lets the built web app start with no network. Browsers allow it only over https or on localhost. */
export function keepAppOffline() {
  if (Platform.OS !== 'web' || process.env.NODE_ENV !== 'production' || !navigator.serviceWorker) return;
  navigator.locks.request(WINDOW_LOCK, { mode: 'shared' }, () => new Promise(() => {}));
  let touched = false;
  for (const name of ['pointerdown', 'keydown', 'input']) addEventListener(name, () => (touched = true), true);
  const isUnused = () => !touched && performance.now() < MINUTE;
  addEventListener('load', () => registerUntilInstalled(isUnused));
}

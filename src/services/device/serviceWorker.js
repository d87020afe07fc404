// A new build waits behind the old one, which goes on serving the windows that run it. It takes over once they have
// all closed, or as soon as the only window has just been opened.
import { MINUTE, SECOND } from '@tallyho/rules/time';
import { Platform } from 'react-native';

const WINDOW_LOCK = 'tallyho.window';
const CHECK_EVERY = 2 * SECOND;

async function isOnlyWindow() {
  const { held } = await navigator.locks.query();
  return held.filter((lock) => lock.name === WINDOW_LOCK).length === 1;
}

// With no network, the build that is installed stays.
const installNewest = () =>
  navigator.serviceWorker
    .register('/app/sw.js', { scope: '/' })
    .then((registration) => registration.update())
    .catch(() => {});

/**
 * Looks again and again, since a first visit's install is thrown away if the network drops, and a window that has just
 * closed lets go of its lock a moment later.
 */
async function tendBuilds(isUnused) {
  const { serviceWorker } = navigator;
  const { active, installing, waiting } = (await serviceWorker.getRegistration()) ?? {};
  if (!active && !installing) await installNewest();
  else if (waiting && serviceWorker.controller && (await isOnlyWindow()) && isUnused()) {
    // The switch can come minutes late, when a reload would interrupt the night.
    serviceWorker.oncontrollerchange = () => isUnused() && location.reload();
    waiting.postMessage({ type: 'SKIP_WAITING' });
  }
  if (!active || isUnused()) setTimeout(tendBuilds, CHECK_EVERY, isUnused);
}

/** Lets the built web app start with no network. Browsers allow it only over https or on localhost. */
export function keepAppOffline() {
  if (Platform.OS !== 'web' || process.env.NODE_ENV !== 'production' || !navigator.serviceWorker) return;
  navigator.locks.request(WINDOW_LOCK, { mode: 'shared' }, () => new Promise(() => {}));
  let touched = false;
  for (const name of ['pointerdown', 'keydown', 'input']) addEventListener(name, () => (touched = true), true);
  const isUnused = () => !touched && performance.now() < MINUTE;
  addEventListener('load', () => {
    installNewest();
    // Not amid the page's first requests: one that meets the old worker as it stops puts the switch off.
    setTimeout(tendBuilds, CHECK_EVERY, isUnused);
  });
}

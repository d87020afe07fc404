import { onStorageChange } from './otherWindows.js';
import { keepAppOffline } from './serviceWorker.js';

test('a phone has no other windows and no service worker to listen for', () => {
  globalThis.addEventListener = jest.fn();
  onStorageChange(jest.fn())();
  keepAppOffline();
  expect(globalThis.addEventListener).not.toHaveBeenCalled();
});

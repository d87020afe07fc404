import { canGoFullScreen, isFullScreen, setFullScreen, watchFullScreen } from './fullScreen.js';

test('a phone is offered no full screen, and asking for it is harmless', () => {
  const stopWatching = watchFullScreen(() => {});
  setFullScreen(true);
  stopWatching();
  expect([canGoFullScreen(), isFullScreen()]).toEqual([false, false]);
});

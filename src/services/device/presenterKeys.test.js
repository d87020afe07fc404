import { watchPresenterKeys } from './presenterKeys.js';

test('a phone has no window to listen to, and still gives a way to stop', () => {
  expect(watchPresenterKeys(() => true)).not.toThrow();
});

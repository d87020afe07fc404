import { openWindow } from './windows.js';

test('a phone offers no second window', () => {
  expect(openWindow).toBeNull();
});

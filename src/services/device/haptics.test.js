import { selectionAsync } from 'expo-haptics';
import { tick } from './haptics.js';

jest.mock('expo-haptics');

test("a phone ticks with the system's own selection feedback", () => {
  selectionAsync.mockResolvedValue();
  tick();
  expect(selectionAsync).toHaveBeenCalledTimes(1);
});

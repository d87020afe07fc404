// iOS presents or dismisses one modal at a time. One that opens meanwhile never shows, and one that closes meanwhile
// stays on as an invisible sheet that takes every tap. An unmounted modal reports no dismissal, so each gets a set time.
import { Platform } from 'react-native';

const TURN = 120;

export const modalsTakeTurns = Platform.OS === 'ios';

let freeAt = 0;

/** For work that follows the closing of a modal, and may close the one under it or bring up a system sheet. */
export const afterModalCloses = (work) => (modalsTakeTurns ? setTimeout(work, TURN) : work());

/** Calls `show` once no other modal is coming or going. Gives the function to call as this one goes. */
export function awaitModalTurn(show) {
  const wait = Math.max(0, freeAt - performance.now());
  const timer = setTimeout(show, wait);
  freeAt = performance.now() + wait + TURN;
  return () => {
    clearTimeout(timer);
    freeAt = performance.now() + TURN;
  };
}

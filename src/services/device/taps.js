// A phone presses as the finger lifts. A browser first works out the gesture, sends mouse events and moves the focus,
// and it clicks for neither of two taps that overlap.
import { Dimensions, Platform } from 'react-native';
import { widths } from '../../theme.js';

// Well short of a long press.
const LONGEST_TAP = 350;
// A touch this soon after a scroll may only have been meant to stop it.
const SCROLL_SETTLES_IN = 300;
// While a second finger is down, a browser reports every tremble.
const WIDEST_TAP = 8;
// Fingers that land together are starting a pinch.
const TOGETHER_WITHIN = 40;

/** Where and when each finger that may yet tap came down, by its identifier. */
const landings = new Map();
let overlapped = false;
let scrolledAt = -Infinity;

function noteLandings({ changedTouches, touches, timeStamp }) {
  const isJustAfter = (landing) => timeStamp - landing.timeStamp < TOGETHER_WITHIN;
  overlapped = touches.length > 1;
  const isGesture = overlapped && (changedTouches.length > 1 || [...landings.values()].some(isJustAfter));
  if (isGesture || !overlapped) landings.clear();
  const { identifier, screenX, screenY } = changedTouches[0];
  if (!isGesture) landings.set(identifier, { screenX, screenY, timeStamp });
}

function noteMoves({ changedTouches }) {
  for (const { identifier, screenX, screenY } of changedTouches) {
    const from = landings.get(identifier);
    if (from && Math.hypot(screenX - from.screenX, screenY - from.screenY) > WIDEST_TAP) landings.clear();
  }
}

if (Platform.OS === 'web') {
  const watch = (type, note) => addEventListener(type, note, { capture: true, passive: true });
  watch('touchstart', noteLandings);
  watch('touchmove', noteMoves);
  watch('scroll', () => (scrolledAt = performance.now()));
}

function isPlainTap({ changedTouches, timeStamp }) {
  const landedAt = landings.get(changedTouches[0].identifier)?.timeStamp ?? -Infinity;
  return timeStamp - landedAt < LONGEST_TAP && landedAt - scrolledAt > SCROLL_SETTLES_IN;
}

/** Wherever a keyboard may be in use, the focus must follow the tap. */
const needsFocus = () =>
  Dimensions.get('window').width >= widths.phone || document.activeElement.matches(':focus-visible');

/** Gives an `onTouchEnd` that presses at once if the touch can only have been a tap. No click follows then. */
export const pressOnLift = (onPress) => (event) => {
  if (Platform.OS !== 'web' || !isPlainTap(event.nativeEvent) || needsFocus()) return;
  if (event.cancelable) event.preventDefault();
  if (event.cancelable || overlapped) onPress(event);
};

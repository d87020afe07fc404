// A phone presses as the finger lifts. A browser first works out the gesture, sends mouse events and moves the focus.
import { Dimensions, Platform } from 'react-native';
import { widths } from '../../theme.js';

// Well short of a long press.
const LONGEST_TAP = 350;
// A touch this soon after a scroll may only have been meant to stop it.
const SCROLL_SETTLES_IN = 300;

let landedAt = -Infinity;
let movedAt = -Infinity;

if (Platform.OS === 'web') {
  const watch = (type, note) => addEventListener(type, note, { capture: true, passive: true });
  watch('touchstart', ({ touches, timeStamp }) => (landedAt = touches.length === 1 ? timeStamp : -Infinity));
  for (const type of ['touchmove', 'scroll']) watch(type, () => (movedAt = performance.now()));
}

const isPlainTap = () => performance.now() - landedAt < LONGEST_TAP && landedAt - movedAt > SCROLL_SETTLES_IN;

/** Wherever a keyboard may be in use, the focus must follow the tap. */
const needsFocus = () =>
  Dimensions.get('window').width >= widths.phone || document.activeElement.matches(':focus-visible');

/** Gives an `onPressOut` that presses at once if the touch can only have been a tap. No click follows then. */
export const pressOnLift = (onPress) => (event) => {
  if (Platform.OS !== 'web' || event.nativeEvent?.type !== 'touchend' || !isPlainTap() || needsFocus()) return;
  event.preventDefault();
  if (event.isDefaultPrevented()) onPress(event);
};

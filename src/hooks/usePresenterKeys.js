import { useEffect, useEffectEvent } from 'react';
import { watchPresenterKeys } from '../services/device/presenterKeys.js';

// Clickers send the page keys, a full stop or B for their blank button, and F5 to start a show.
const ACTIONS_BY_KEY = {
  arrowright: 'next',
  arrowdown: 'next',
  pagedown: 'next',
  ' ': 'next',
  arrowleft: 'back',
  arrowup: 'back',
  pageup: 'back',
  b: 'blank',
  '.': 'blank',
  r: 'reveal',
  s: 'standings',
  f: 'fullScreen',
  f5: 'fullScreen',
};

/** `actions` has a function for each action above that a key may take just now. */
export function usePresenterKeys(actions) {
  const onKey = useEffectEvent((key) => {
    const action = actions[ACTIONS_BY_KEY[key]];
    action?.();
    return Boolean(action);
  });
  useEffect(() => watchPresenterKeys((key) => onKey(key)), []);
}

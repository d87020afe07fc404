import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

/** The system's setting. It counts as on until it has been read. */
export function useReducedMotion() {
  const [reduced, setReduced] = useState(true);
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setReduced);
    const watcher = AccessibilityInfo.addEventListener('reduceMotionChanged', setReduced);
    return () => watcher.remove();
  }, []);
  return reduced;
}

import { useEffect, useId } from 'react';
import { keepAwake } from '../services/device/keepAwake.js';

/** The screen stays on while the calling component is mounted. */
export function useKeepAwake() {
  const tag = useId();
  useEffect(() => keepAwake(tag), [tag]);
}

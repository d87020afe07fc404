import { useEffect, useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';

/** `[idle, wake]`: idle once `delay` has passed since mounting or since the last call of `wake`. */
export function useIdle(delay) {
  const [idle, setIdle] = useState(false);
  const restSoon = useDebouncedCallback(() => setIdle(true), delay);
  useEffect(() => {
    restSoon();
    return restSoon.cancel;
  }, [restSoon]);

  function wake() {
    setIdle(false);
    restSoon();
  }
  return [idle, wake];
}

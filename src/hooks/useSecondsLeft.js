import { SECOND } from '@tallyho/rules/time';
import { useCallback, useSyncExternalStore } from 'react';

/** The whole seconds that a countdown (`{seconds, endsAt}`) has left, down to 0. Null without one. */
export function useSecondsLeft(countdown) {
  const endsAt = countdown?.endsAt;
  const onEachSecond = useCallback(
    (notify) => {
      let timer;
      (function tick() {
        notify();
        if (endsAt > Date.now()) timer = setTimeout(tick, ((endsAt - Date.now()) % SECOND) + 1);
      })();
      return () => clearTimeout(timer);
    },
    [endsAt],
  );
  return useSyncExternalStore(onEachSecond, () =>
    countdown ? Math.min(countdown.seconds, Math.max(0, Math.ceil((endsAt - Date.now()) / SECOND))) : null,
  );
}

/** Runs `work` one at a time. Calls made during a run share the next one, which sees all that happened before them. */
export function inTurns(work) {
  let running = Promise.resolve();
  let next = null;
  const start = () => {
    next = null;
    return work();
  };
  return () => {
    next ??= running = running.then(start, start);
    return next;
  };
}

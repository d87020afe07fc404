/** The cells on screen, by key, each with a way to focus it. One that a windowed list has yet to draw is focused then. */
export function createDrawnCells(onLeave) {
  const focusers = new Map();
  let awaited = null;

  function focus(key) {
    awaited = focusers.has(key) ? null : key;
    focusers.get(key)?.();
  }

  function attach(key, takeFocus) {
    focusers.set(key, takeFocus);
    if (key === awaited) focus(key);
    return () => {
      focusers.delete(key);
      onLeave(key);
    };
  }

  return { focus, attach, has: (key) => focusers.has(key) };
}

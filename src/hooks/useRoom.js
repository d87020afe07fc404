import { useLayoutEffect, useRef, useState } from 'react';

/** `[room, props]`: the `{width, height}` of the view that is given `props`, or null while it is not on show. */
export function useRoom() {
  const ref = useRef(null);
  const [room, setRoom] = useState(null);

  function take({ width, height }) {
    // A screen that is hidden under another measures nothing.
    if (!(width > 0 && height > 0)) return setRoom(null);
    setRoom((before) => (before?.width === width && before.height === height ? before : { width, height }));
  }

  // Sooner than onLayout, which would leave the first frame empty.
  useLayoutEffect(() => take({ width: ref.current?.offsetWidth, height: ref.current?.offsetHeight }), []);

  return [room, { ref, onLayout: (event) => take(event.nativeEvent.layout) }];
}

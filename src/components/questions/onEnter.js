/** Props for a ticked row. Tab would never get past an endless list, so Space ticks and Enter moves on. */
export const onEnter = (moveOn) => ({
  onKeyDownCapture(event) {
    if (event.key !== 'Enter') return;
    event.preventDefault();
    event.stopPropagation();
    moveOn();
  },
});

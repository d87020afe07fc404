import { cellKey, takesNumber } from '@tallyho/rules/cells';
import { useLayoutEffect, useRef } from 'react';
import { useCursor } from '../../../hooks/useCellCursor.js';

const ARROWS = { ArrowUp: 'up', ArrowDown: 'down', ArrowLeft: 'left', ArrowRight: 'right' };

/** On a verdict, 1 is right and 0 is wrong, and both move on, so that a sheet can be typed as a run of digits. */
function verdictAction(cursor, cell, key) {
  if (key === ' ') return () => cursor.press(cell);
  if (key === 'Delete' || key === 'Backspace') return () => cursor.clear(cell);
  if (key === '0' || key === '1') return () => cursor.mark(cell, key === '1') && cursor.move('next');
}

function actionFor(cursor, cell, { key, shiftKey }) {
  if (key in ARROWS) return () => cursor.move(ARROWS[key]);
  if (key === 'Enter') return () => cursor.move(shiftKey ? 'up' : 'down');
  if (key === 'Escape') return () => cursor.dropDraft(cell);
  return !takesNumber(cell.part) && verdictAction(cursor, cell, key);
}

function takeFocus(node) {
  node.focus({ preventScroll: true });
  node.scrollIntoView?.({ block: 'nearest', inline: 'nearest' });
}

/** Ties a cell to the cursor: it takes the focus while in hand, and answers keys as in a spreadsheet. */
export function useCellFocus(cell) {
  const cursor = useCursor();
  const ref = useRef(null);
  const key = cellKey(cell);

  useLayoutEffect(() => cursor.attach(key, () => takeFocus(ref.current)), [cursor, key]);

  function onKeyDownCapture(event) {
    const isShortcut = event.ctrlKey || event.metaKey || event.altKey;
    const action = isShortcut ? event.key === 'z' && cursor.undo : actionFor(cursor, cell, event);
    if (!action) return;
    event.preventDefault();
    event.stopPropagation();
    cursor.moveTo(cell);
    action();
  }

  return { ref, onKeyDownCapture, onFocus: () => cursor.moveTo(cell, { focus: false }) };
}

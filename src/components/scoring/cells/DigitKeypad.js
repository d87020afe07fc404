import { cellKey } from '@tallyho/rules/cells';
import { useCursor } from '../../../hooks/useCellCursor.js';
import { Keys, numberKeys } from './Keys.js';
import { LONGEST_NUMBER } from './NumberCell.js';

/** Types any number into the cell in hand, digit by digit. `leaveKey` is the way out of it. */
export function DigitKeypad({ leaveKey, flat }) {
  const cursor = useCursor();

  function change(rewrite) {
    const { cell, drafts } = cursor.store.getState();
    const draft = drafts[cellKey(cell)];
    const typed = draft?.problem ? '' : (draft?.text ?? '');
    cursor.type(rewrite(typed).slice(0, LONGEST_NUMBER));
  }

  const keys = [
    ...numberKeys(0, 9, (digit) => change((typed) => typed + digit)),
    {
      text: '−',
      label: 'Minus',
      onPress: () => change((typed) => (/^[−-]/.test(typed) ? typed.slice(1) : `−${typed}`)),
    },
    { text: '½', label: 'And a half', onPress: () => change((typed) => `${typed.replace(/[.,].*/, '')}.5`) },
    { icon: 'backspace-outline', label: 'Delete', onPress: () => change((typed) => typed.slice(0, -1)) },
    leaveKey,
    { icon: 'keyboard-return', label: 'Enter', main: true, onPress: () => cursor.move('next') },
  ];
  return <Keys keys={keys} flat={flat} />;
}

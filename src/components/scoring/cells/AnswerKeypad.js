import { takesNumber } from '@tallyho/rules/cells';
import { MAX_WAGER } from '@tallyho/rules/points';
import { useCursor, useCursorState } from '../../../hooks/useCellCursor.js';
import { useLayout } from '../../../hooks/useLayout.js';
import { useIsLocked } from '../../../hooks/useScoreboard.js';
import { DigitKeypad } from './DigitKeypad.js';
import { Keys, numberKeys } from './Keys.js';

/** The keys for the points, wager or clue in hand. While there is none, it shows its children. */
export function AnswerKeypad({ children }) {
  const cursor = useCursor();
  const { isPhone, isWide } = useLayout();
  const locked = useIsLocked();
  const cell = useCursorState((state) => (state.cell && takesNumber(state.cell.part) ? state.cell : null));
  if (!cell || locked) return children;

  const hide = { icon: 'keyboard-close', label: 'Hide the keypad', onPress: cursor.letGo };
  if (cell.part === 'points') return <DigitKeypad flat={!isPhone} leaveKey={hide} />;

  const [first, last] = cell.part === 'wager' ? [0, MAX_WAGER] : [1, cell.question.clues.length];
  const clear = { text: 'Clear', onPress: () => cursor.enter('') };
  return (
    <Keys
      flat={!isPhone || cell.part === 'clueIndex'}
      keys={[...numberKeys(first, last, cursor.enter), clear, ...(isWide ? [] : [hide])]}
    />
  );
}

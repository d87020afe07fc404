/**
 * The cell in hand and what is being typed, for one view of one round. The keyboard, the keypad and taps all go
 * through it.
 *
 * Its state is `{cell, drafts}`. A draft, kept by cell key, is `{cell, text?, problem?, verdict?}`: what was typed, why it
 * was refused, and a verdict that waits for this wager or clue.
 */
import {
  cellKey,
  exceedsMaximum,
  findEntry,
  numberEdit,
  partsOf,
  placeOf,
  takesNumber,
  verdictEdit,
  verdictOf,
} from '@tallyho/rules/cells';
import { TOTAL_POINTS, parsePoints, pointsProblem, roundMaximum } from '@tallyho/rules/points';
import { createStore } from 'zustand/vanilla';
import { cellName } from '../../utils/scoreWords.js';
import { createDrawnCells } from './drawnCells.js';

/** `step(cell, direction)` is the view's layout: the cell that lies `up`, `down`, `left`, `right` or `next`, if any. */
export function createCellCursor({ board, ask, toast, showRound, step }) {
  const store = createStore(() => ({ cell: null, drafts: {} }));
  const drawn = createDrawnCells(tellOfRefusal);
  const night = board.store.getState;
  const entryIn = (cell) => findEntry(board.entriesOf(cell.teamId), placeOf(cell));
  const draftOf = (cell) => store.getState().drafts[cellKey(cell)];
  const setDraft = (cell, draft) =>
    store.setState(({ drafts }) => ({ drafts: { ...drafts, [cellKey(cell)]: draft && { cell, ...draft } } }));
  const nameOf = (cell) => cellName(night().rowsByTeam.get(cell.teamId)?.name, cell);
  const record = (cell, edit) => board.record([edit], nameOf(cell), cell);

  const confirmTotal = (round, total) =>
    ask({
      title: `Is ${total} right?`,
      message: `The most that ${round.title} can give is ${roundMaximum(night().event, round)}. A joker is doubled for you.`,
      confirm: `Keep ${total}`,
      cancel: 'Change it',
    });

  /** A refusal that leaves the screen with its cell must not pass for a saved number. */
  function tellOfRefusal(key) {
    const { cell, text, problem } = store.getState().drafts[key] ?? {};
    if (text && problem) toast(`Not saved: ${nameOf(cell)}. ${problem}`, { tone: 'danger' });
  }

  /** Resolves to whether the number was saved. A refused one stays in its cell, with the reason. */
  async function saveNumber(cell, text, verdict) {
    const number = parsePoints(text);
    setDraft(cell, undefined);
    const isTotal = cell.part === 'total' && !pointsProblem(number, TOTAL_POINTS);
    if (isTotal && exceedsMaximum(night().event, cell.round, number) && !(await confirmTotal(cell.round, number))) {
      return false;
    }
    const problem = record(cell, numberEdit(cell, entryIn(cell), number, verdict));
    if (problem) setDraft(cell, { text, problem, verdict });
    if (problem && !drawn.has(cellKey(cell))) tellOfRefusal(cellKey(cell));
    return !problem;
  }

  /** Saves what was typed in a cell, as a spreadsheet does on leaving it. */
  function settle(cell = store.getState().cell) {
    const draft = cell && draftOf(cell);
    if (draft && !draft.problem) saveNumber(cell, draft.text);
  }

  function moveTo(next, { focus = true } = {}) {
    const { cell } = store.getState();
    if (cell && next && cellKey(cell) === cellKey(next)) return;
    if (cell && draftOf(cell) && draftOf(cell).text === undefined) setDraft(cell, undefined);
    settle();
    store.setState({ cell: next });
    if (!next) return;
    board.chooseTeam(next.teamId);
    if (focus) drawn.focus(cellKey(next));
  }

  /** Stays put while what was typed is refused. With nowhere `next`, it lets go of the cell. */
  async function move(direction) {
    const { cell } = store.getState();
    const draft = draftOf(cell);
    if (draft?.text !== undefined && !(await saveNumber(cell, draft.text, draft.verdict))) return;
    moveTo(step(cell, direction) ?? (direction === 'next' ? null : cell));
  }

  function type(text) {
    const { cell } = store.getState();
    setDraft(cell, { text, verdict: draftOf(cell)?.verdict });
  }

  /** A verdict that lacks its wager or clue asks for that, and is saved with it. */
  function mark(cell, correct) {
    const problem = record(cell, verdictEdit(cell, entryIn(cell), correct));
    if (!problem) return true;
    const lacking = { ...cell, part: partsOf(night().event, cell.question)[0] };
    if (night().lockedBecause) toast(problem, { tone: 'danger' });
    else if (takesNumber(lacking.part)) {
      moveTo(lacking);
      setDraft(lacking, { problem, ...draftOf(lacking), verdict: correct });
    }
    return false;
  }

  function press(cell) {
    const correct = cell.part === 'tick' ? !verdictOf(entryIn(cell)) : cell.part === 'right';
    const inHand = store.getState().cell;
    const typed = inHand?.teamId === cell.teamId && inHand.question === cell.question && draftOf(inHand)?.text;
    // On a phone a tap takes no focus, so a wager or clue typed beside this cell is still unsaved.
    if (typed && inHand.part !== 'points') return saveNumber(inHand, typed, correct);
    moveTo(cell, { focus: false });
    mark(cell, correct);
  }

  return {
    store,
    moveTo,
    move,
    type,
    settle,
    saveNumber,
    mark,
    press,
    attach: drawn.attach,
    /** Drops what is being typed, or else takes back the last action and returns to where it was made. */
    undo() {
      const { cell } = store.getState();
      if (cell && draftOf(cell)) return setDraft(cell, undefined);
      const undone = board.undo();
      if (!undone) return;
      if (drawn.has(cellKey(undone))) moveTo(undone);
      else if (cell?.question) moveTo(null);
      board.chooseTeam(undone.teamId);
      showRound(undone.round);
    },
    /** Leaves the cell in hand, giving up a number that it has already refused. */
    letGo() {
      const { cell } = store.getState();
      if (draftOf(cell)?.problem) setDraft(cell, undefined);
      moveTo(null);
    },
    dropDraft: (cell) => setDraft(cell, undefined),
    clear: (cell) => record(cell, placeOf(cell)),
    /** One tap on the keypad: the whole number, and on to the next cell. */
    enter(text) {
      type(text);
      return move('next');
    },
  };
}

// Where the cursor goes from a cell in each view. Voided questions, and teams with a typed total, are passed over.
import { findEntry, isVoided, partsOf, placeOf, takesNumber } from '@tallyho/rules/cells';

const STRIDES = { up: -1, down: 1, left: -1, right: 1, next: 1 };

/** The Sheet puts a tick for full marks beside typed points. */
export const sheetParts = (event, question) =>
  partsOf(event, question).flatMap((part) => (part === 'points' ? [part, 'tick'] : part));

const openQuestions = (board, round) => round.questions.filter(({ id }) => !isVoided(board.entriesOf(), id));

const beside = (items, isHere, direction) => items[items.findIndex(isHere) + STRIDES[direction]];

export function stepInGrid(board, cell, direction) {
  const { event } = board.store.getState();
  const { round } = cell;
  const columns = openQuestions(board, round).flatMap((question) =>
    partsOf(event, question).map((part) => ({ question, part })),
  );
  const isVertical = direction === 'up' || direction === 'down';
  const isHere = ({ question, part }) => question.id === cell.question.id && part === cell.part;
  // Once a Bet has its verdict, its other half is no stop.
  const isLast = (column) => column.question.id === cell.question.id && column.part === 'right';
  const from = direction === 'next' && cell.part === 'wrong' ? isLast : isHere;
  const column = !isVertical && beside(columns, from, direction);
  if (column) return { ...cell, ...column };
  if (!isVertical && direction !== 'next') return null;

  const teams = event.teams.filter(({ teamId }) => !findEntry(board.entriesOf(teamId), placeOf({ teamId, round })));
  const team = beside(teams, ({ teamId }) => teamId === cell.teamId, direction);
  return team && { ...cell, teamId: team.teamId, ...(!isVertical && columns[0]) };
}

export function stepInSheet(board, cell, direction) {
  const { event } = board.store.getState();
  const awaitsVerdict = direction === 'next' && takesNumber(cell.part) && cell.part !== 'points';
  if (direction === 'left' || direction === 'right' || awaitsVerdict) {
    const part = beside(sheetParts(event, cell.question), (other) => other === cell.part, direction);
    return part && { ...cell, part };
  }
  const question = beside(openQuestions(board, cell.round), ({ id }) => id === cell.question.id, direction);
  return question && { ...cell, question, part: partsOf(event, question)[0] };
}

export function stepInTotals(board, cell, direction) {
  if (direction === 'left' || direction === 'right') return null;
  const team =
    direction === 'next'
      ? board.nextMissing(cell.round, cell.teamId)
      : beside(board.store.getState().event.teams, ({ teamId }) => teamId === cell.teamId, direction);
  return team && { ...cell, teamId: team.teamId };
}

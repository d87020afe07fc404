/**
 * Cell: one thing that a scorer taps or types in, `{part, teamId, round, question}`. The parts `tick`, `right` and
 * `wrong` give a verdict; `points`, `wager`, `clueIndex` and `total` take a number. A total has no question.
 */
import { indexEvent, readEdit } from './edits.js';
import { ENTRY_KINDS, editTo, isCleared, isMark, sameValues } from './entries.js';
import { roundMaximum, takesTypedPoints } from './points.js';

const NUMBER_FIELDS = { points: 'points', total: 'points', wager: 'wager', clueIndex: 'clueIndex' };

export const takesNumber = (part) => part in NUMBER_FIELDS;

/** The cells that one answer is marked with, from left to right. */
export function partsOf(event, question) {
  if (question.type === 'bet') return ['wager', 'wrong', 'right'];
  if (question.type === 'cascading') return ['clueIndex', 'tick'];
  return takesTypedPoints(event, question) ? ['points'] : ['tick'];
}

export const cellKey = ({ teamId, round, question, part }) => `${teamId}:${(question ?? round).id}:${part}`;

/** The kind and ids of a cell's entry. As an edit, it clears that entry. */
export const placeOf = ({ teamId, round, question }) =>
  question
    ? { kind: 'answer', teamId, roundId: round.id, questionId: question.id }
    : { kind: 'roundTotal', teamId, roundId: round.id };

/** The entry that an edit would replace, unless there is none or it was cleared. */
export function findEntry(entries, edit) {
  const [id, otherId = id] = ENTRY_KINDS[edit.kind].key;
  const found = entries.find(
    (entry) => entry.kind === edit.kind && entry[otherId] === edit[otherId] && entry[id] === edit[id],
  );
  return found && !isCleared(found) ? found : undefined;
}

export const isVoided = (entries, questionId) => Boolean(findEntry(entries, { kind: 'void', questionId })?.voided);

export const numberIn = (entry, part) => entry?.[NUMBER_FIELDS[part]] ?? null;

/** True, false, or null while unmarked. Typed points count as right when they are above 0. */
export const verdictOf = (entry) => (entry && isMark(entry) ? (entry.correct ?? entry.points > 0) : null);

export const verdictEdit = (cell, entry, correct) => ({
  ...placeOf(cell),
  correct,
  wager: numberIn(entry, 'wager'),
  clueIndex: numberIn(entry, 'clueIndex'),
});

/** A new wager or clue keeps the verdict. Taking one away takes the verdict too, which cannot stand alone. */
export function numberEdit(cell, entry, number, correct = entry?.correct ?? null) {
  const field = NUMBER_FIELDS[cell.part];
  if (number === null) return placeOf(cell);
  return { ...placeOf(cell), [field]: number, ...(field !== 'points' && { correct }) };
}

/** Marks a whole sheet right or wrong, except for voided questions and answers that still lack their wager or clue. */
export function sheetEdits(event, round, teamId, entries, correct) {
  const index = indexEvent(event);
  return round.questions
    .filter(({ id }) => !isVoided(entries, id))
    .map((question) => ({ teamId, round, question }))
    .map((cell) => verdictEdit(cell, findEntry(entries, placeOf(cell)), correct))
    .filter((edit) => !readEdit(edit, index).problem);
}

/**
 * The questions that marking a whole sheet can leave behind: those with a wager or clue, while they count and have no
 * verdict. `entries` are the team's, and `voids` the event's.
 */
export function awaitingVerdict(round, teamId, entries, voids) {
  if (findEntry(entries, placeOf({ teamId, round }))) return [];
  return round.questions
    .filter(({ id, type }) => (type === 'bet' || type === 'cascading') && !isVoided(voids, id))
    .filter((question) => verdictOf(findEntry(entries, placeOf({ teamId, round, question }))) === null);
}

/** The edit that puts back what `edit` is about to replace. */
export const reverseOf = (edit, entries) => editTo(edit, findEntry(entries, edit));

/** Whether an entry's values are those that stand. */
export const stands = (entry, entries) => sameValues(entry, findEntry(entries, entry));

/** A round with no questions has no known maximum. */
export const exceedsMaximum = (event, round, total) => round.questions.length > 0 && total > roundMaximum(event, round);

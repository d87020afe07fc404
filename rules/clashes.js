/**
 * Clash: `{id, type, winner, loser}`, two scorers' entries that disagree. The winner replaced the loser (`override`),
 * is a round total that hides it (`total`), or is the same bonus or penalty again (`repeat`). A scorer is one account
 * on one device, since a host often lends a second device to a friend.
 */
import { beats, editTo, entryKey, isCleared, isMark, sameValues } from './entries.js';

/** How many of an event's latest clashes are sent to a device and kept there. */
export const KEPT_CLASHES = 200;

export const sameScorer = (a, b) =>
  a.updatedBy === b.updatedBy && (!a.deviceId || !b.deviceId || a.deviceId === b.deviceId);

const totalKey = ({ teamId, roundId }) => entryKey({ kind: 'roundTotal', teamId, roundId });

const answerKeys = (event, { teamId, roundId }) =>
  (event.rounds.find((round) => round.id === roundId)?.questionIds ?? []).map((questionId) =>
    entryKey({ teamId, questionId }),
  );

const marksUnder = (total, event, standing) =>
  answerKeys(event, total)
    .map((key) => standing.get(key))
    .filter((entry) => entry && isMark(entry));

/** The keys of the entries that an entry can replace or clash with, other adjustments aside. */
export function rivalKeys(entry, event) {
  if (entry.kind === 'answer') return [entryKey(entry), totalKey(entry)];
  return [entryKey(entry), ...(entry.kind === 'roundTotal' ? answerKeys(event, entry) : [])];
}

const clash = (type, id, winner, loser) => ({ id: `${type}:${id}`, type, winner, loser });

function contradicts(winner, loser) {
  if (isCleared(loser)) return false;
  // Adding the verdict to a wager or clue that someone else noted is teamwork.
  if (loser.kind === 'answer' && !isMark(loser)) {
    return winner.wager !== loser.wager || winner.clueIndex !== loser.clueIndex;
  }
  return !sameValues(winner, loser);
}

/** Between two edits of one entry. */
export const overrides = (winner, loser) =>
  loser && !sameScorer(winner, loser) && contradicts(winner, loser)
    ? [clash('override', loser.opId, winner, loser)]
    : [];

const hides = (total, marks) =>
  marks
    .filter((mark) => !sameScorer(total, mark))
    .map((mark) => clash('total', `${total.opId}:${mark.deviceId ?? mark.updatedBy}`, total, mark));

/** Between an entry that has just been applied and the others that stand, which `standing` has by key. */
export function clashesAround(entry, event, standing) {
  if (entry.kind === 'adjustment' && entry.points !== null) {
    const isTwin = (other) =>
      other.kind === 'adjustment' && other.teamId === entry.teamId && other.points === entry.points;
    const twin = [...standing.values()].find((other) => isTwin(other) && !sameScorer(other, entry));
    if (!twin) return [];
    return [beats(entry, twin) ? clash('repeat', entry.opId, entry, twin) : clash('repeat', twin.opId, twin, entry)];
  }
  if (!isMark(entry)) return [];
  if (entry.kind === 'roundTotal') return hides(entry, marksUnder(entry, event, standing));
  const total = standing.get(totalKey(entry));
  return total && isMark(total) ? hides(total, [entry]) : [];
}

/** What the marks that a round total hides add up to. */
export const pointsUnder = (total, event, standing) =>
  marksUnder(total, event, standing).reduce((sum, mark) => sum + mark.points, 0);

/** The clashes that still matter: neither scorer has given way, and marks under a total do not add up to it. */
export function unsettledClashes(clashes, event, standing) {
  const stands = (entry) => standing.get(entryKey(entry))?.updatedAt === entry.updatedAt;
  const latest = new Map(clashes.map((one) => [one.type === 'override' ? entryKey(one.winner) : one.id, one]));
  return [...latest].flatMap(([key, one]) => {
    const { type, winner, loser } = one;
    if (type === 'repeat') return stands(winner) && stands(loser) ? one : [];
    if (type === 'total') return stands(winner) && pointsUnder(winner, event, standing) !== winner.points ? one : [];
    if (stands(winner)) return one;
    // The winner has changed the entry again, and may disagree still.
    const now = standing.get(key);
    return now?.updatedBy === winner.updatedBy && contradicts(now, loser)
      ? { ...one, winner: { ...winner, ...now } }
      : [];
  });
}

/** Undoing a clash overrides its winner in turn. This is the id that the new clash will have. */
export const echoIdOf = ({ winner }) => clash('override', winner.opId).id;

/** The edit that takes a clash back. */
export const undoOf = ({ type, winner, loser }) => (type === 'override' ? editTo(loser, loser) : editTo(winner));

// What merging a duplicate team into another moves, in an event that both played.
import { entryKey, isCleared } from './entries.js';
import { rankEvent } from './rankings.js';

const isInRound = (entry) => entry.kind === 'answer' || entry.kind === 'roundTotal';

/** Whose marks stand in a round: `duplicate`, `survivor`, or null if neither has any. Two are never added together. */
export function keptSide({ roundId, duplicateScore, survivorScore }, duplicateRoundIds) {
  if (survivorScore === null) return duplicateScore === null ? null : 'duplicate';
  return duplicateScore !== null && duplicateRoundIds.includes(roundId) ? 'duplicate' : 'survivor';
}

/**
 * `duplicateRoundIds` are the rounds in which the owner chose the duplicate's marks. Gives each round's two scores and
 * the side `kept`, the duplicate's entries that are `moved`, and the survivor's that are `removed` to make way.
 */
export function planMerge({ rounds, entries, duplicateId, survivorId, duplicateRoundIds = [] }) {
  const scoresOf = (teamId) => rankEvent({ rounds, teams: [{ teamId }] }, entries.filter(isInRound))[0].roundScores;
  const [duplicateScores, survivorScores] = [duplicateId, survivorId].map(scoresOf);
  const compared = rounds.map(({ id, title }, index) => {
    const round = { roundId: id, title, duplicateScore: duplicateScores[index], survivorScore: survivorScores[index] };
    return { ...round, kept: keptSide(round, duplicateRoundIds) };
  });
  const sideFor = (entry) => isInRound(entry) && compared.find((round) => round.roundId === entry.roundId).kept;

  const survivors = entries.filter((entry) => entry.teamId === survivorId);
  const filledKeys = new Set(survivors.filter((entry) => !isCleared(entry)).map(entryKey));
  const keyOnceMoved = (entry) => entryKey({ ...entry, teamId: survivorId });
  const moved = entries
    .filter((entry) => entry.teamId === duplicateId)
    .filter((entry) => (sideFor(entry) ? sideFor(entry) === 'duplicate' : !filledKeys.has(keyOnceMoved(entry))));

  const movedKeys = new Set(moved.map(keyOnceMoved));
  const removed = survivors.filter((entry) => sideFor(entry) === 'duplicate' || movedKeys.has(entryKey(entry)));
  return { rounds: compared, moved, removed };
}

/**
 * What the owner is shown of a plan: its marked `rounds` (`{roundId, title, duplicateScore, survivorScore, kept}`) and
 * the kinds of the `extras` that move: adjustments, a joker, a guess.
 */
export const previewOf = ({ rounds = [], moved = [] } = {}) => ({
  rounds: rounds.filter((round) => round.kept),
  extras: moved.filter((entry) => !isInRound(entry) && !isCleared(entry)).map((entry) => entry.kind),
});

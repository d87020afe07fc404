// What a scorer turns to next.
import { isRoundMarked, teamsMissing, unmarkedTeams } from './marking.js';

// If more teams than this lack two rounds running, both rounds are still being marked.
const SHARE_THAT_LEAVES_EARLY = 1 / 4;

/** Whether a round waits for no more sheets. Nobody waits twice for a team that never came, or that has gone home. */
export function isRoundDone(rankings, roundIndex) {
  const missing = teamsMissing(rankings, roundIndex);
  if (roundIndex === 0 || !isRoundMarked(rankings, roundIndex - 1)) return missing.length === 0;
  const goneHome = missing.length - unmarkedTeams(missing).length;
  return !isRoundMarked(missing, roundIndex - 1) && goneHome <= rankings.length * SHARE_THAT_LEAVES_EARLY;
}

/** The index of the latest round with marks, or of the one after it once that is done. */
export function roundToMark(rankings) {
  const { roundScores } = rankings[0];
  const latest = roundScores.findLastIndex((_, index) => isRoundMarked(rankings, index));
  return latest < 0 || isRoundDone(rankings, latest) ? Math.min(latest + 1, roundScores.length - 1) : latest;
}

/** The first of the `wanted` teams after this one in check-in order, going round to the start. */
export function teamAfter(teams, teamId, wanted) {
  const place = teams.findIndex((team) => team.teamId === teamId);
  return [...teams.slice(place + 1), ...teams.slice(0, Math.max(0, place))].find(wanted);
}

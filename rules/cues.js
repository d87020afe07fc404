// What a host should know before the room sees a slide.
import { markingGaps } from './marking.js';
import { stepOnScreen } from './slides.js';

const RANKED_KINDS = ['standings', 'tieBreak', 'tieBreakAnswer', 'final', 'podium'];
const TABLE_KINDS = ['standings', 'final', 'podium'];

/** `{roundCount}` of the rankings that a state draws on, undefined for the whole night. Null if it needs none. */
export function rankingsNeeded(show, state) {
  const { kind, round } = stepOnScreen(show, state);
  if (!RANKED_KINDS.includes(kind)) return null;
  return { roundCount: round ? show.event.rounds.indexOf(round) + 1 : undefined };
}

/** The latest round whose sheets have been called in, or null. */
export const roundHandedIn = ({ deck }, { slideIndex }) =>
  deck.findLast((step, index) => index <= slideIndex && step.kind === 'handIn')?.round ?? null;

/**
 * `{round, teams}` for the sheets that the table on screen lacks. A round with no marks at all counts only if it is the
 * one just handed in: an earlier one was dropped for time.
 */
export function missingSheets(show, state) {
  if (!TABLE_KINDS.includes(stepOnScreen(show, state).kind)) return [];
  const rankings = show.rankingsAfter(rankingsNeeded(show, state).roundCount);
  const round = roundHandedIn(show, state);
  const index = show.event.rounds.indexOf(round);
  const isUnmarked = round && rankings.every((row) => row.roundScores[index] === null);
  return [...markingGaps(show.event, rankings), ...(isUnmarked ? [{ round, teams: rankings }] : [])];
}

// What a host should know before the room sees a slide.
import { isRoundMarked, markingGaps, unmarkedTeams, unsettledBets } from './marking.js';
import { stepOnScreen } from './slides.js';
import { isTieBreakDue, levelOnPodium, podiumTies } from './tieBreak.js';

const FINALE_KINDS = ['final', 'podium'];
const TABLE_KINDS = ['standings', ...FINALE_KINDS];
const RANKED_KINDS = ['tieBreak', 'tieBreakAnswer', ...TABLE_KINDS];

/** `{roundCount}` of the rankings that a state draws on, undefined for the whole night. Null if it needs none. */
export function rankingsNeeded(show, state) {
  const { kind, round } = stepOnScreen(show, state);
  if (!RANKED_KINDS.includes(kind)) return null;
  return { roundCount: round ? show.event.rounds.indexOf(round) + 1 : undefined };
}

const isOnTable = (show, state) => TABLE_KINDS.includes(stepOnScreen(show, state).kind);

/** The latest round whose sheets have been called in, or null. */
export const roundHandedIn = ({ deck }, { slideIndex }) =>
  deck.findLast((step, index) => index <= slideIndex && step.kind === 'handIn')?.round ?? null;

/**
 * `{round, teams}` for the sheets that the table on screen lacks. A round with no marks at all counts only if it is the
 * one just handed in: an earlier one was dropped for time.
 */
export function missingSheets(show, state) {
  if (!isOnTable(show, state)) return [];
  const rankings = show.rankingsAfter(rankingsNeeded(show, state).roundCount);
  const round = roundHandedIn(show, state);
  const isUnmarked = round && !isRoundMarked(rankings, show.event.rounds.indexOf(round));
  return [...markingGaps(show.event, rankings), ...(isUnmarked ? [{ round, teams: rankings }] : [])];
}

/** The sheets that a table lacks as it comes up. Turning the pages of one that is already up raises none again. */
function newlyMissingSheets(show, from, to) {
  const isAlreadyUp = missingSheets(show, from).length > 0 && roundHandedIn(show, from) === roundHandedIn(show, to);
  return isAlreadyUp ? [] : missingSheets(show, to);
}

const isInFinale = (show, state) => FINALE_KINDS.includes(stepOnScreen(show, state).kind);

const entersFinale = (show, from, to) => isInFinale(show, to) && !isInFinale(show, { ...from, standingsPage: null });

const NOTHING_OPEN = { missing: [], bets: [], noShows: [], level: [] };

/** Leaves out the sheets of earlier rounds that the host has already gone without, such as a late team's first. */
function withoutExcused(missing, excused, latestRound) {
  const isExcused = (round, { teamId }) =>
    round !== latestRound &&
    excused.some((gap) => gap.round.id === round.id && gap.teams.some((team) => team.teamId === teamId));
  return missing
    .map(({ round, teams }) => ({ round, teams: teams.filter((team) => !isExcused(round, team)) }))
    .filter(({ teams }) => teams.length > 0);
}

/** The missing sheets to ask about between two states. Those that were `excused` come up again for the finale. */
export const sheetsToRaise = (show, from, to, excused) =>
  entersFinale(show, from, to)
    ? missingSheets(show, to)
    : withoutExcused(newlyMissingSheets(show, from, to), excused, roundHandedIn(show, to));

function betsOpenIn(rounds, show, entries) {
  const withBets = rounds.filter((round) => round?.questions.some(({ type }) => type === 'bet'));
  if (withBets.length === 0) return [];
  return unsettledBets(show.event, show.rankingsAfter(), entries).filter(({ round }) => withBets.includes(round));
}

/**
 * What to settle before going from one state to another: the sheets that are `missing` from a table about to come up,
 * its unmarked `bets`, the `noShows` who may never have played, and the teams that would reach the finale `level` on the
 * podium. Earlier rounds' Bets, and sheets that were `excused`, are raised again only for the finale. Nothing is once
 * scoring has closed.
 */
export function openPoints(show, from, to, { entries = [], excused = [] } = {}) {
  if (['scoringClosed', 'completed'].includes(show.event.status)) return NOTHING_OPEN;
  const opensFinale = entersFinale(show, from, to);
  const missing = sheetsToRaise(show, from, to, excused);
  const raisesTable = isOnTable(show, to) && !isOnTable(show, from);
  const bets = betsOpenIn(
    opensFinale ? show.event.rounds : raisesTable ? [roundHandedIn(show, to)] : [],
    show,
    entries,
  );
  if (missing.length === 0 && !opensFinale) return { ...NOTHING_OPEN, bets };

  const rankings = show.rankingsAfter();
  const unmarked = unmarkedTeams(rankings);
  const hasMarks = unmarked.length < rankings.length;
  const level = opensFinale && hasMarks ? levelOnPodium(rankings) : [];
  return { missing, bets, noShows: hasMarks ? unmarked : [], level };
}

/** The teams that the last round's marks have left level on the podium, while there is time to write a tie-break. */
export function tieToBreak(show, state) {
  const { event, deck } = show;
  const { round } = deck[state.slideIndex];
  const isClosing = round === event.rounds.at(-1) && round === roundHandedIn(show, state);
  const isOpen = isClosing && event.status === 'live' && !event.tieBreakPrompt;
  return isOpen && isTieBreakDue(show.rankingsAfter()) ? levelOnPodium(show.rankingsAfter()) : [];
}

/**
 * Why a host may want to pass over the step that comes next, and where to: `{reason, slideIndex}` or null. The last
 * round's standings are a `spoiler`, and a tie-break may be `needless`.
 */
export function worthSkipping(show, from, to) {
  const { event, deck } = show;
  const { kind, round } = deck[to.slideIndex];
  if (kind === deck[from.slideIndex].kind) return null;
  const after = (kinds) => deck.findIndex((step, index) => index > to.slideIndex && !kinds.includes(step.kind));
  if (kind === 'standings' && round === event.rounds.at(-1)) return { reason: 'spoiler', slideIndex: after([kind]) };
  if (kind !== 'tieBreak' || podiumTies(show.rankingsAfter()).length > 0) return null;
  return { reason: 'needless', slideIndex: after([kind, 'tieBreakAnswer']) };
}

/**
 * What each command does to the presentation.
 *
 * Show, all that is presented: `{event, deck, voidedIds, rankingsAfter(roundCount?), leagueRows, resultsUrl}`.
 *
 * Presentation state: `{seq, slideIndex, slideKey, revealed, blanked, standingsPage, countdown}`. `standingsPage` is
 * null while that overlay is down. `countdown` is null or `{seconds, endsAt}`, in milliseconds on its holder's clock.
 *
 * Command: `{cmd}`, with `slideIndex` for a jump and `seconds` for a countdown, where 0 stops it.
 */
import { buildDeck, findStep, pageCount, stepKey } from './deck.js';
import { rankEvent } from './rankings.js';
import { SECOND } from './time.js';

const MAX_COUNTDOWN_SECONDS = 3600;

export const OPENING_STATE = {
  seq: 0,
  slideIndex: 0,
  slideKey: stepKey({ kind: 'title', part: 0 }),
  revealed: false,
  blanked: false,
  standingsPage: null,
  countdown: null,
};

export const voidedIdsOf = (entries) => entries.filter((entry) => entry.voided).map((entry) => entry.questionId);

/** `leagueRows` are the league's standings, and `resultsUrl` is the public page. Both matter only once completed. */
export function showOf(event, entries, { leagueRows = [], resultsUrl = null } = {}) {
  // One tap asks for the same table several times over.
  const ranked = {};
  const rankingsAfter = (roundCount) => (ranked[roundCount] ??= rankEvent(event, entries, { roundCount }));
  return { event, deck: buildDeck(event), voidedIds: voidedIdsOf(entries), rankingsAfter, leagueRows, resultsUrl };
}

/** The same slide in a deck that may have changed. Pass a stored state through this before using it. */
export const relocate = ({ event, deck }, state) => {
  const slideIndex = findStep(deck, state.slideKey);
  const standingsPage = state.standingsPage === null ? null : Math.min(state.standingsPage, pageCount(event) - 1);
  return { ...state, slideIndex, standingsPage, revealed: state.revealed && canReveal(deck[slideIndex]) };
};

export const canReveal = ({ kind }) => kind === 'question' || kind === 'tieBreak';

/** A voided question, or a podium place that a shared rank has left empty. */
function isSkipped(show, { kind, question, part }) {
  if (kind === 'podium') return part > 1 && !show.rankingsAfter().some((row) => row.rank === part);
  return question !== null && show.voidedIds.includes(question.id);
}

const moveTo = ({ deck }, slideIndex) => ({
  slideIndex,
  slideKey: stepKey(deck[slideIndex]),
  revealed: false,
  standingsPage: null,
  countdown: null,
});

function turn(show, state, direction) {
  if (state.standingsPage !== null) {
    const page = state.standingsPage + direction;
    return { standingsPage: page >= 0 && page < pageCount(show.event) ? page : null };
  }
  let index = state.slideIndex + direction;
  while (show.deck[index] && isSkipped(show, show.deck[index])) index += direction;
  return show.deck[index] ? moveTo(show, index) : {};
}

const isWholeUpTo = (number, most) => Number.isInteger(number) && number >= 0 && number <= most;

const CHANGES = {
  next: (show, state) => turn(show, state, 1),
  back: (show, state) => turn(show, state, -1),
  reveal: ({ deck }, state) => (canReveal(deck[state.slideIndex]) ? { revealed: true, standingsPage: null } : {}),
  standings: (show, state) => ({ standingsPage: state.standingsPage === null ? 0 : null }),
  jump: (show, state, { slideIndex }) => isWholeUpTo(slideIndex, show.deck.length - 1) && moveTo(show, slideIndex),
  blank: (show, state) => ({ blanked: !state.blanked }),
  countdown: (show, state, { seconds }, now) =>
    isWholeUpTo(seconds, MAX_COUNTDOWN_SECONDS) && {
      countdown: seconds === 0 ? null : { seconds, endsAt: now + seconds * SECOND },
    },
};

export const COMMANDS = Object.keys(CHANGES);

/** The state after a command given at the time `now`, or null for a jump or a countdown that is out of range. */
export function applyCommand(show, state, command, now) {
  const change = CHANGES[command.cmd](show, state, command, now);
  return change ? { ...state, ...change, seq: state.seq + 1 } : null;
}

/**
 * The running order of a night. It depends on the event alone, so that marks never shift it.
 *
 * Step: `{kind, round, question, part}`. `round` and `question` are the event's own, or null. `part` is the clue of a
 * Cascading question (from 1), the page of a table (from 0) or the place that the podium has reached, or else 0.
 */

export const TEAMS_PER_SLIDE = 10;
export const PODIUM_PLACES = 3;

const QUESTION_KINDS = ['wager', 'question', 'answer'];
const FINALE_KINDS = ['tieBreak', 'tieBreakAnswer', 'final', 'podium', 'league', 'results'];
const KINDS_IN_ORDER = ['title', 'roundIntro', ...QUESTION_KINDS, 'handIn', 'standings', 'break', ...FINALE_KINDS];

const step = (kind, round = null, question = null, part = 0) => ({ kind, round, question, part });
const range = (length) => Array.from({ length }, (_, index) => index);

export const pageCount = (event) => Math.max(1, Math.ceil(event.teams.length / TEAMS_PER_SLIDE));

function roundSteps(event, round) {
  const steps = [step('roundIntro', round)];
  const answers = [];
  for (const question of round.questions) {
    if (question.type === 'bet') steps.push(step('wager', round, question));
    if (question.type !== 'cascading') steps.push(step('question', round, question));
    else steps.push(...question.clues.map((_, clue) => step('question', round, question, clue + 1)));
    (event.answerAfterEachQuestion ? steps : answers).push(step('answer', round, question));
  }
  steps.push(step('handIn', round), ...answers);
  if (round.showStandings) steps.push(...range(pageCount(event)).map((page) => step('standings', round, null, page)));
  if (round.breakAfter) steps.push(step('break', round));
  return steps;
}

function finaleSteps(event) {
  const hasTieBreak = Boolean(event.tieBreakPrompt);
  const isCompleted = event.status === 'completed';
  const pages = pageCount(event);
  const places = Math.min(PODIUM_PLACES, event.teams.length);
  return [
    hasTieBreak && step('tieBreak'),
    hasTieBreak && event.tieBreakAnswer != null && step('tieBreakAnswer'),
    ...range(pages).map((turned) => step('final', null, null, pages - 1 - turned)),
    ...range(places).map((called) => step('podium', null, null, places - called)),
    isCompleted && event.leagueId && step('league'),
    isCompleted && event.publishedAt && step('results'),
  ].filter(Boolean);
}

export const buildDeck = (event) =>
  [step('title')].concat(...event.rounds.map((round) => roundSteps(event, round)), finaleSteps(event));

/** Names a step in a way that outlasts changes to the deck. */
export const stepKey = ({ kind, round, question, part }) => [kind, round?.id, question?.id, part].join('/');

/** Where a step stands in a deck. For one that has left it, an earlier step: a later one could give something away. */
export function findStep(deck, key) {
  const [kind, roundId] = key.split('/');
  const exact = deck.findIndex((other) => other.kind === kind && stepKey(other) === key);
  if (exact >= 0) return exact;

  const reached = KINDS_IN_ORDER.indexOf(QUESTION_KINDS.includes(kind) ? 'roundIntro' : kind);
  const wasPassed = (other) =>
    (!roundId || other.round?.id === roundId) && KINDS_IN_ORDER.indexOf(other.kind) <= reached;
  return Math.max(0, deck.findLastIndex(wasPassed));
}

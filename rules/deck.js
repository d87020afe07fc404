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

function askingSteps(round, question) {
  if (question.type === 'cascading')
    return question.clues.map((_, clue) => step('question', round, question, clue + 1));
  return [question.type === 'bet' && step('wager', round, question), step('question', round, question)];
}

function roundSteps(event, round) {
  const answerStep = (question) => step('answer', round, question);
  const atOnce = event.answerAfterEachQuestion;
  return [
    step('roundIntro', round),
    ...round.questions.flatMap((question) => [...askingSteps(round, question), atOnce && answerStep(question)]),
    step('handIn', round),
    ...(atOnce ? [] : round.questions.map(answerStep)),
    ...range(round.showStandings ? pageCount(event) : 0).map((page) => step('standings', round, null, page)),
    round.breakAfter && step('break', round),
  ];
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
  ];
}

export const buildDeck = (event) =>
  [step('title'), ...event.rounds.flatMap((round) => roundSteps(event, round)), ...finaleSteps(event)].filter(Boolean);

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

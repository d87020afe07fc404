import { OPENING_STATE, applyCommand, showOf } from '../presentation.js';
import { roundTotal } from './scoredNight.js';

const question = (id, fields) => ({
  id,
  type: 'standard',
  prompt: `${id}?`,
  answer: `${id}!`,
  options: [],
  clues: [],
  ...fields,
});

export const namedTeams = (count) =>
  Array.from({ length: count }, (_, index) => ({ teamId: `T${index + 1}`, name: `T${index + 1}` }));

/** Four teams. Round r1 has q1 and a Bet, and ends in a break; r2 has a Cascading question. */
export const presentedEvent = (fields) => ({
  status: 'live',
  defaultPoints: 3,
  teams: namedTeams(4),
  rounds: [
    { id: 'r1', showStandings: true, breakAfter: true, questions: [question('q1'), question('bet', { type: 'bet' })] },
    { id: 'r2', showStandings: true, questions: [question('clues', { type: 'cascading', clues: ['x', 'y'] })] },
  ],
  ...fields,
});

/** Its show, after a list of totals for each round, from the first team on. */
export const showAfter = (rounds = [], fields = {}, otherEntries = []) =>
  showOf(presentedEvent(fields), [
    ...rounds.flatMap((totals, round) =>
      totals.map((points, team) => roundTotal(`T${team + 1}`, `r${round + 1}`, points)),
    ),
    ...otherEntries,
  ]);

export const afterCommands = (show, state, ...names) =>
  names.reduce((before, cmd) => applyCommand(show, before, { cmd }), state);

/** The state at the first step of a kind, in any round or in the one named. */
export function stateAt(show, kind, roundId) {
  const slideIndex = show.deck.findIndex((step) => step.kind === kind && (!roundId || step.round.id === roundId));
  return applyCommand(show, OPENING_STATE, { cmd: 'jump', slideIndex });
}

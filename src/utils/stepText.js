// How the host's phone names the steps of a deck.
import { TEAMS_PER_SLIDE } from '@tallyho/rules/deck';
import { questionNumber } from '@tallyho/rules/slides';

const PLACES = { 1: 'The winner', 2: 'Second place', 3: 'Third place' };

function tablePage(name, { teams }, page) {
  if (teams.length <= TEAMS_PER_SLIDE) return name;
  const [first, last] = [page * TEAMS_PER_SLIDE + 1, Math.min(teams.length, (page + 1) * TEAMS_PER_SLIDE)];
  return `${name} · ${first} ${first === last ? 'of' : 'to'} ${last}`;
}

const numberAndClue = (step) => questionNumber(step) + (step.part > 0 ? `, clue ${step.part}` : '');

const TITLES = {
  title: (event) => event.title,
  roundIntro: (event, { round }) => `Round ${round.index + 1} · ${round.title}`,
  wager: (event, step) => `Q${questionNumber(step)} · Wagers on ${step.question.category}`,
  question: (event, step) => `Q${numberAndClue(step)} · ${step.question.prompt}`,
  answer: (event, step) => `Answer ${questionNumber(step)} · ${step.question.answer}`,
  handIn: () => 'Hand in your sheets',
  standings: (event, { part }) => tablePage('Standings', event, part),
  break: () => 'Break',
  tieBreak: (event) => `Tie-break · ${event.tieBreakPrompt}`,
  tieBreakAnswer: () => 'Tie-break answer',
  final: (event, { part }) => tablePage('Final standings', event, part),
  podium: (event, { part }) => PLACES[part],
  league: (event) => `League table · ${event.leagueName}`,
  results: () => 'QR code of the results page',
};

export const stepTitle = (event, step) => TITLES[step.kind](event, step);

const TITLES_FOR_ROOM = {
  ...TITLES,
  roundIntro: (event, { round }) => `Round ${round.index + 1}`,
  wager: (event, step) => `Question ${questionNumber(step)}, wagers`,
  question: (event, step) => `Question ${numberAndClue(step)}`,
  answer: (event, step) => `Answer ${questionNumber(step)}`,
  tieBreak: () => 'Tie-break',
};

/** For a screen that the room can see: it gives nothing away. */
export const stepTitleForRoom = (event, step) => TITLES_FOR_ROOM[step.kind](event, step);

/** "Round 3 · question 1 of 9". */
export function stepPlace(event, step) {
  const { kind, round, question } = step;
  if (!round) return { title: 'Welcome', standings: 'So far' }[kind] ?? 'Finale';
  const name = `Round ${round.index + 1}`;
  if (!question) return `${name} of ${event.rounds.length}`;
  return `${name} · ${kind === 'answer' ? 'answer' : 'question'} ${questionNumber(step)} of ${round.questions.length}`;
}

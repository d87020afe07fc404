import { basePoints } from '@tallyho/rules/points';
import { countOf, listOf } from '@tallyho/rules/text';

const MAX_NAMES = 8;

/** "2 rounds · 14 questions · 12 teams". */
export const describeSize = ({ roundCount, questionCount, teamCount }) =>
  [countOf(roundCount, 'round'), countOf(questionCount, 'question'), countOf(teamCount, 'team')].join(' · ');

/** "2 · Science". */
export const roundName = (round) => `${round.index + 1} · ${round.title}`;

/** "10 questions · 2 points each". */
export function describeRound(event, round) {
  if (round.questions.length === 0) return 'No questions · scored by totals';
  return `${countOf(round.questions.length, 'question')} · ${countOf(basePoints(event, round), 'point')} each`;
}

/** "A, B and C", or the first few "and 12 more". */
export function nameTeams(teams) {
  const names = teams.slice(0, MAX_NAMES).map((team) => team.name);
  return listOf(teams.length > MAX_NAMES ? [...names, `${teams.length - MAX_NAMES} more`] : names);
}

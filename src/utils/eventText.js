import { countOf } from '@tallyho/rules/text';

/** "2 rounds · 14 questions · 12 teams". */
export const describeSize = ({ roundCount, questionCount, teamCount }) =>
  [countOf(roundCount, 'round'), countOf(questionCount, 'question'), countOf(teamCount, 'team')].join(' · ');

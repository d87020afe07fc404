// How the Scoring screen words cells, answers and scores.
import { formatPoints } from '@tallyho/rules/points';
import { optionLetter } from '@tallyho/rules/questions';
import { questionNumber } from '@tallyho/rules/slides';

/** "Alpha, question 3" or "Alpha, round total". */
export const cellName = (teamName, { round, question }) =>
  `${teamName}, ${question ? `question ${questionNumber({ round, question })}` : 'round total'}`;

/** What the question types that take a number beside their verdict call it. */
export const NUMBER_NAMES = { bet: 'Wager', cascading: 'Clue' };

const PART_WORDS = { points: 'points', wager: 'wager', clueIndex: 'clue', right: 'right', wrong: 'wrong' };

/** "Alpha, question 3, wager". */
export const cellLabel = (teamName, cell) =>
  [cellName(teamName, cell), PART_WORDS[cell.part]].filter(Boolean).join(', ');

/** "B · Argon" for multiple choice, since teams write down either. */
export const answerText = ({ type, options, answer }) =>
  type === 'multipleChoice' ? `${optionLetter(options.indexOf(answer))} · ${answer}` : answer;

/** "Table 7" for a bare number, and any other label as it was typed. */
export const tableText = (label) => (/^\d+$/.test(label) ? `Table ${label}` : label);

export const enteredText = (teamCount, missingCount) => `${teamCount - missingCount} of ${teamCount} entered`;

/** "Still to mark: Q9, Q10", or nothing for no questions. */
export const unfinishedText = (round, questions) =>
  questions.length > 0 &&
  `Still to mark: ${questions.map((question) => `Q${questionNumber({ round, question })}`).join(', ')}`;

export const scoreText = (score) => (score === null ? '–' : formatPoints(score));

export const signedPoints = (points) => (points > 0 ? `+${points}` : formatPoints(points));

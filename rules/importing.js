/**
 * Import report: `{columns: [{heading, role, samples}], answerFormat, questions, doubt, replies, notes, rounds,
 * counts: {ready, repeats, problems}, problems: [{row, sheet?, message}]}`, with `importId` and `eventId` once saved.
 * `questions` are the first 20, and `rounds` (`{title, questionCount}`) what importing as an event would make.
 * `replies` settle the `doubt`: each is `{label, hint, choices: {columns, answerFormat?}}`.
 */
import { tidy } from './text.js';

export const CHOOSE_A_TABLE = 'Choose a CSV, TSV or Excel (.xlsx) file, or paste the rows.';

export const ROLE_LABELS = {
  prompt: 'Question',
  answer: 'Right answer',
  option: 'Option',
  wrongOption: 'Wrong option',
  clue: 'Clue',
  alternatives: 'Also accept',
  type: 'Question type',
  category: 'Category',
  difficulty: 'Difficulty',
  tags: 'Tags',
  sourceNote: 'Source note',
  round: 'Round',
  ignore: 'Leave out',
};

export const columnName = (heading, column) => tidy(heading).slice(0, 60) || `Column ${column + 1}`;

/** The column that was the question or the answer trades places with the one that now is. */
export function withRole(roles, column, role) {
  const trades = role === 'prompt' || role === 'answer';
  const traded = roles.map((other) => (trades && other === role ? roles[column] : other));
  return traded.map((other, at) => (at === column ? role : other));
}

/** The ways in which an answer column can point at an option. */
export const ANSWER_FORMAT_LABELS = {
  text: "The option's text",
  letter: 'Its letter',
  numberFrom1: 'Its number, from 1',
  numberFrom0: 'Its number, from 0',
};

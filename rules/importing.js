/**
 * Import report: `{columns: [{heading, role, samples}], answerFormat, questions, doubt, notes, rounds,
 * counts: {ready, repeats, problems}, problems: [{row, sheet?, message}]}`, with `importId` and `eventId` once saved.
 * `questions` are the first 20, and `rounds` (`{title, questionCount}`) what importing as an event would make.
 */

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

/** The ways in which an answer column can point at an option. */
export const ANSWER_FORMAT_LABELS = {
  text: "The option's text",
  letter: 'Its letter',
  numberFrom1: 'Its number, from 1',
  numberFrom0: 'Its number, from 0',
};

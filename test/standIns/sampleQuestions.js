/** One question of each type: standard, multiple choice, Bet and Cascading. */
export const QUESTIONS = [
  { prompt: 'Which is the longest bone in the body?', answer: 'Femur', alternatives: ['Thigh bone'], tags: ['body'] },
  { type: 'multipleChoice', prompt: 'Which is a noble gas?', answer: 'Argon', options: ['Oxygen', 'Argon'] },
  { type: 'bet', prompt: 'Which planet is the hottest?', answer: 'Venus', category: 'Space' },
  { type: 'cascading', prompt: 'Which metal am I?', answer: 'Gold', clues: ['79', 'Au', 'Carats', 'First prize'] },
];

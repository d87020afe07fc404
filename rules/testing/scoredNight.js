import { indexEvent, readEdit } from '../edits.js';

/** Teams A to E. Round r1 has q1 and q2; r2, at 4 points, has a Bet and a Cascading question; r3 has none. */
export const smallEvent = (fields) => ({
  scoringMode: 'checkbox',
  defaultPoints: 2,
  tieBreakAnswer: null,
  teams: [...'ABCDE'].map((name) => ({ teamId: name, name })),
  rounds: [
    {
      id: 'r1',
      pointsPerQuestion: null,
      questions: [
        { id: 'q1', type: 'standard' },
        { id: 'q2', type: 'multipleChoice' },
      ],
    },
    {
      id: 'r2',
      pointsPerQuestion: 4,
      questions: [
        { id: 'bet', type: 'bet' },
        { id: 'clues', type: 'cascading', clues: [...'wxyz'] },
      ],
    },
    { id: 'r3', pointsPerQuestion: null, questions: [] },
  ],
  ...fields,
});

export const answer = (teamId, questionId, values = { correct: true }) => ({ teamId, questionId, ...values });

export const roundTotal = (teamId, roundId, points) => ({ kind: 'roundTotal', teamId, roundId, points });

export const entriesOf = (event, edits) => edits.map((edit) => readEdit(edit, indexEvent(event)).entry);

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { questionResults } from './questionResults.js';
import { answer, entriesOf, roundTotal, smallEvent } from './testing/scoredNight.js';

test('a team that came after a round missed none of its questions, and one that scored 0 missed them all', () => {
  const rounds = smallEvent().rounds.map((round) => ({ ...round, questionIds: round.questions.map(({ id }) => id) }));
  const event = smallEvent({ rounds });
  const edits = [answer('A', 'q1'), answer('B', 'q1', { correct: false }), roundTotal('C', 'r2', 3)];
  assert.deepEqual(questionResults(event, entriesOf(event, edits)), [
    { questionId: 'q1', right: 1, teams: 4 },
    { questionId: 'q2', right: 0, teams: 4 },
  ]);
});

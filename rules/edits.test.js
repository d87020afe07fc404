import assert from 'node:assert/strict';
import { test } from 'node:test';
import { indexEvent, readEdit } from './edits.js';
import { beats, isCleared, isMark } from './entries.js';
import { answer, roundTotal, smallEvent } from './testing/scoredNight.js';

const read = (edit, scoringMode = 'checkbox') => readEdit(edit, indexEvent(smallEvent({ scoringMode })));

test('points are worked out, and read from the edit only in manual mode', () => {
  assert.equal(read(answer('A', 'q1', { correct: true, points: 99 })).entry.points, 2);
  assert.equal(read(answer('A', 'q1', { correct: false })).entry.points, 0);
  assert.equal(read(answer('A', 'q2', { points: -1.5 }), 'manual').entry.points, -1.5);
});

test('Bet and Cascading use their formulas in both modes', () => {
  for (const mode of ['checkbox', 'manual']) {
    assert.equal(read(answer('A', 'bet', { wager: 7, correct: false, points: 9 }), mode).entry.points, -7);
    assert.equal(read(answer('A', 'bet', { wager: 0, correct: false }), mode).entry.points, 0);
    assert.equal(read(answer('A', 'clues', { clueIndex: 2, correct: true }), mode).entry.points, 3);
    assert.equal(read(answer('A', 'clues', { correct: false }), mode).entry.points, 0);
  }
});

test('a wager that awaits its verdict scores 0 and is no mark', () => {
  const { entry } = read(answer('A', 'bet', { wager: 5 }));
  assert.deepEqual([entry.points, isMark(entry), isCleared(entry)], [0, false, false]);
  assert.equal(isCleared(read(answer('A', 'bet', {})).entry), true);
});

test('an edit that breaks a rule gets its reason', () => {
  const cases = [
    [answer('A', 'bet'), 'Enter the wager first'],
    [answer('A', 'bet', { wager: 11 }), 'A wager is a whole number from 0 to 10'],
    [answer('A', 'clues'), 'Choose the clue they answered on'],
    [answer('A', 'clues', { correct: true, clueIndex: 6 }), 'This question has clues 1 to 4'],
    [answer('A', 'q1', { points: 3 }), 'This question is marked right or wrong, not with typed points'],
    [answer('Z', 'q1'), 'That team is not in this event'],
    [answer('A', 'q1', { roundId: 'r2', correct: true }), 'That question is not in that round'],
    [roundTotal('A', 'r3', 1000.5), 'Points go from −1000 to 1000'],
    [{ kind: 'constructor' }, 'That kind of score is not known'],
  ];
  for (const [edit, problem] of cases) assert.deepEqual(read(edit), { problem });
});

test('the later stamp wins, then the greater opId, and no edit beats itself', () => {
  const early = { opId: 'b', updatedAt: '2027-01-07T21:00:00.000+01:00' };
  const late = { opId: 'a', updatedAt: '2027-01-07T20:00:00.001Z' };
  assert.deepEqual([beats(late, early), beats(early, late)], [true, false]);
  assert.deepEqual([beats({ ...late, opId: 'c' }, late), beats(late, late)], [true, false]);
});

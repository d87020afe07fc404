import assert from 'node:assert/strict';
import { test } from 'node:test';
import { rankTotals } from './testing/rankTotals.js';
import { isTieBreakDue, parseGuess, podiumTies, tieBreakProblems } from './tieBreak.js';

const FIRST_ROUNDS = [Array(5).fill(0), Array(5).fill(0)];
const tied = (last) =>
  podiumTies(rankTotals([...FIRST_ROUNDS, last]))
    .map((row) => row.name)
    .join('');

test('equal totals call for a tie-break only where they touch the podium', () => {
  assert.equal(tied([9, 9, 7, 6, 5]), 'AB');
  assert.equal(tied([9, 8, 7, 7, 7]), 'CDE');
  assert.equal(tied([9, 8, 7, 6, 6]), '');
  assert.deepEqual(podiumTies(rankTotals([])), []);
});

test('the offer comes when the last round is marked, and goes when guesses part the teams', () => {
  const night = [...FIRST_ROUNDS, [9, 9, 7, 6, 5]];
  const guesses = (a, b) => [
    { kind: 'tieBreak', teamId: 'A', guess: a },
    { kind: 'tieBreak', teamId: 'B', guess: b },
  ];
  assert.equal(isTieBreakDue(rankTotals([...FIRST_ROUNDS, [9, 9, 7]])), false);
  assert.equal(isTieBreakDue(rankTotals(night)), true);
  assert.equal(isTieBreakDue(rankTotals(night, guesses(90, 110), { tieBreakAnswer: 100 })), true);
  assert.equal(isTieBreakDue(rankTotals(night, guesses(90, 101), { tieBreakAnswer: 100 })), false);
});

test('a guess is read as people write it, unless its comma could mean two things', () => {
  assert.deepEqual(['8 849', '1,000,000', '3,14', '0,125', '−40', ' '].map(parseGuess), [
    8849,
    1e6,
    3.14,
    0.125,
    -40,
    null,
  ]);
  assert.deepEqual(['8,849', 'lots', '1e400'].map(parseGuess), [NaN, NaN, NaN]);
});

test('a tie-break needs both its question and its answer, or neither', () => {
  const faulty = (tieBreakPrompt, tieBreakAnswer) => Object.keys(tieBreakProblems({ tieBreakPrompt, tieBreakAnswer }));
  assert.deepEqual(
    [faulty('', ''), faulty('How high?', '0'), faulty('How high?', ''), faulty('', '3')],
    [[], [], ['tieBreakAnswer'], ['tieBreakPrompt']],
  );
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { rankEvent } from './rankings.js';
import { podiumOf, topTenOf } from './sharing.js';
import { nightStory } from './story.js';

/** `scores` are each team's round totals, and `guesses` are at a tie-break whose answer is 100. */
function nightOf(scores, guesses = {}) {
  const event = {
    title: 'Quiz',
    venueName: 'The Anchor',
    tieBreakAnswer: 100,
    teams: Object.keys(scores).map((name) => ({ teamId: name, name })),
    rounds: [0, 1, 2, 3].map((id) => ({ id })),
  };
  const entries = Object.entries(scores).flatMap(([teamId, rounds]) => [
    ...rounds.map((points, roundId) => ({ kind: 'roundTotal', teamId, roundId, points })),
    { kind: 'tieBreak', teamId, guess: guesses[teamId] },
  ]);
  return { event, rankings: rankEvent(event, entries) };
}

const storyOf = (...night) => nightStory(nightOf(...night));

test('the story gives the winner, the margin and third place', () => {
  assert.equal(
    storyOf({ A: [9.5], 'Oh No!': [9], C: [1], D: [1] }),
    '🏆 A won Quiz at The Anchor with 9.5 points, half a point ahead of Oh No! C and D shared third place. Thanks to all 4 teams!',
  );
  assert.equal(
    storyOf({ A: [-1], B: [-1], C: [-4] }),
    '🏆 A and B shared first place in Quiz at The Anchor with −1 point, 3 points ahead of C.',
  );
});

test('it says what settled a tie', () => {
  assert.match(storyOf({ A: [5], B: [5] }, { A: 90, B: 101 }), /^🏆 B won .* beating A on the tie-break\.$/);
  assert.match(storyOf({ A: [5, 1], B: [1, 5] }), /^🏆 B won .* beating A on the last round\./);
});

test('a comeback counts from halfway, over the rounds that were played', () => {
  assert.match(storyOf({ A: [1, 1, 9], B: [3, 3, 1] }), /The winners came from 4 points behind with 1 round to go\.$/);
  assert.doesNotMatch(storyOf({ A: [1, 9, 5, 5], B: [5, 1, 5, 5] }), /behind/);
});

test('teams that share a place share its step of the podium, and a crowd is not named', () => {
  const stepsOf = (scores) =>
    podiumOf(nightOf(scores).rankings).map(
      ({ rank, teamCount, teams }) => `${rank}: ${teams.map((team) => team.name).join() || teamCount}`,
    );
  assert.deepEqual(stepsOf({ A: [3], B: [2], C: [1], D: [1], E: [0] }), ['2: B', '1: A', '3: C,D']);
  assert.deepEqual(stepsOf({ A: [3], B: [1], C: [1], D: [1], E: [1] }), ['2: 4', '1: A']);
});

test('a top ten that ends inside a shared place says so', () => {
  const restOf = (totals) =>
    topTenOf(nightOf(Object.fromEntries(totals.map((total, team) => [`Team ${team}`, [total]]))).rankings).rest;
  const firstNine = [19, 18, 17, 16, 15, 14, 13, 12, 11];
  assert.equal(restOf([...firstNine, 5]), null);
  assert.equal(restOf([...firstNine, 5, 4]), 'and 1 more team');
  assert.equal(restOf([...firstNine, 5, 5, 5, 4]), 'and 3 more teams, 2 also =10');
});

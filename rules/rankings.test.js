import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { markingGaps, unmarkedTeams, unsettledBets, wastedJokers } from './marking.js';
import { rankEvent } from './rankings.js';
import { formatRank } from './ranks.js';
import { answer, entriesOf, roundTotal, smallEvent } from './testing/scoredNight.js';

function rank(edits, fields, options) {
  const event = smallEvent(fields);
  return rankEvent(event, entriesOf(event, edits), options);
}
const table = (rows) => rows.map((row) => `${formatRank(row)} ${row.name} ${row.total}`).join(', ');
const totals = (roundId, points) => Object.entries(points).map(([team, total]) => roundTotal(team, roundId, total));
const guess = (teamId, number) => ({ kind: 'tieBreak', teamId, guess: number });

test('equal totals are split by the last marked round, and otherwise share a rank', () => {
  const rows = rank([...totals('r1', { A: 6, B: 4, C: 6, D: 9 }), ...totals('r2', { A: 2, B: 4, C: 2, D: 0 })]);
  assert.equal(table(rows), '1 D 9, 2 B 8, =3 A 8, =3 C 8, 5 E 0');
  assert.deepEqual(
    rows.map((row) => row.separatedBy),
    [null, 'lastRound', 'lastRound', 'lastRound', null],
  );
  assert.deepEqual(
    rows.map((row) => row.movement),
    [0, 2, -1, -1, 0],
  );
});

test('a late team has no movement on its first table', () => {
  const rows = rank([...totals('r1', { A: 6, B: 4 }), ...totals('r2', { A: 2, B: 1, C: 7, D: 1 })]);
  assert.equal(rows.map((row) => `${row.name} ${row.movement}`).join(', '), 'A 0, C 0, B -1, D 0, E 0');
});

test('the nearer guess comes before the last round, once the tie-break has an answer', () => {
  const edits = [...totals('r1', { A: 1, B: 5, C: 5 }), ...totals('r2', { A: 4 }), guess('B', 90), guess('C', 104)];
  assert.equal(table(rank(edits).slice(0, 3)), '1 A 5, =2 B 5, =2 C 5');
  const rows = rank(edits, { tieBreakAnswer: 100 }).slice(0, 3);
  assert.equal(table(rows), '1 C 5, 2 B 5, 3 A 5');
  assert.equal(rows[0].separatedBy, 'tieBreak');
});

test('guesses equally far on either side stay tied', () => {
  assert.equal(table(rank([guess('A', 1.1), guess('B', 1.3)], { tieBreakAnswer: 1.2 }).slice(0, 2)), '=1 A 0, =1 B 0');
});

test('a round total replaces ticks, a joker doubles, a void scores 0 and an adjustment is in no round', () => {
  const rows = rank([
    ...['A', 'B', 'C'].flatMap((team) => [answer(team, 'q1'), answer(team, 'q2')]),
    roundTotal('A', 'r1', 7),
    { kind: 'joker', teamId: 'B', roundId: 'r1' },
    { kind: 'void', questionId: 'q2', voided: true },
    { kind: 'adjustment', adjustmentId: 'x', teamId: 'B', points: -0.5, reason: 'Phone out' },
  ]);
  assert.equal(table(rows.slice(0, 3)), '1 A 7, 2 B 3.5, 3 C 2');
  assert.deepEqual(rows[1].roundScores, [4, null, null]);
});

test('standings after a round leave later rounds out', () => {
  const rows = rank([...totals('r1', { A: 3, B: 2 }), ...totals('r2', { B: 9 })], {}, { roundCount: 1 });
  assert.equal(table(rows.slice(0, 2)), '1 A 3, 2 B 2');
});

test('gaps in the marking, absent teams and jokers on unmarked rounds are found', () => {
  const joker = { kind: 'joker', teamId: 'A', roundId: 'r3' };
  const rows = rank([...totals('r1', { A: 4, B: 3, C: 2, D: 0 }), ...totals('r2', { A: 1, B: 1, C: 1 }), joker]);
  const named = (groups) => groups.map(({ round, teams }) => `${round.id} ${teams.map((team) => team.name)}`);
  assert.deepEqual(named(markingGaps(smallEvent(), rows)), ['r1 E', 'r2 D,E']);
  assert.deepEqual(named(wastedJokers(smallEvent(), rows)), ['r3 A']);
  assert.deepEqual(
    unmarkedTeams(rows).map((team) => team.name),
    ['E'],
  );
});

test('a Bet with no verdict is found on a marked sheet, unless a total or a void replaces it', () => {
  const edits = [
    ...['A', 'B', 'C'].map((team) => answer(team, 'clues', { correct: false })),
    answer('A', 'bet', { wager: 5 }),
    answer('B', 'bet', { wager: 5, correct: false }),
    roundTotal('C', 'r2', 3),
  ];
  const found = (made) =>
    unsettledBets(smallEvent(), rank(made), entriesOf(smallEvent(), made)).flatMap(({ teams }) =>
      teams.map((team) => team.name),
    );
  assert.deepEqual(found(edits), ['A']);
  assert.deepEqual(found([...edits, { kind: 'void', questionId: 'bet', voided: true }]), []);
});

test('a rank is one more than the number of teams that did better', () => {
  const scores = fc.array(fc.tuple(fc.integer({ min: -2, max: 2 }), fc.nat(2)), { minLength: 5, maxLength: 5 });
  const property = fc.property(scores, (teams) => {
    const edits = teams.flatMap((pair, at) =>
      pair.map((points, round) => roundTotal('ABCDE'[at], `r${round + 1}`, points)),
    );
    for (const row of rank(edits)) {
      const [first, last] = teams['ABCDE'.indexOf(row.name)];
      const better = teams.filter(([a, b]) => a + b > first + last || (a + b === first + last && b > last));
      assert.equal(row.rank, better.length + 1);
    }
  });
  fc.assert(property, { seed: 7, numRuns: 300 });
});

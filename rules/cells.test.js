import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { exceedsMaximum, numberEdit, reverseOf, sheetEdits, stands, verdictEdit, verdictOf } from './cells.js';
import { isCleared } from './entries.js';
import { answer, entriesOf, roundTotal, smallEvent } from './testing/scoredNight.js';

const event = smallEvent();
const manual = smallEvent({ scoringMode: 'manual' });
const [plain, special, empty] = event.rounds;
const cell = (round, place, part) => ({ teamId: 'A', round, question: round.questions[place], part });
const read = (edit, night = event) => entriesOf(night, [edit])[0];

test('changing a wager keeps its verdict, and removing it unmarks the answer', () => {
  const lost = read(answer('A', 'bet', { wager: 7, correct: false }));
  assert.equal(read(numberEdit(cell(special, 0, 'wager'), lost, 3)).points, -3);
  assert.equal(read(verdictEdit(cell(special, 0, 'right'), lost, true)).points, 7);
  assert.ok(isCleared(read(numberEdit(cell(special, 0, 'wager'), lost, null))));
});

test('in manual mode a tick gives full points, and typed points replace it', () => {
  const ticked = read(verdictEdit(cell(plain, 0, 'tick'), undefined, true), manual);
  const typed = read(numberEdit(cell(plain, 0, 'points'), ticked, -1.5), manual);
  assert.deepEqual([ticked.points, verdictOf(ticked), typed.points, verdictOf(typed)], [2, true, -1.5, false]);
});

test('marking a whole sheet leaves out what is void or lacks its wager or clue', () => {
  const marked = (round, edits, correct) =>
    sheetEdits(event, round, 'A', entriesOf(event, edits), correct).map((edit) => edit.questionId);
  assert.deepEqual(marked(plain, [{ kind: 'void', questionId: 'q1', voided: true }], true), ['q2']);
  assert.deepEqual(marked(special, [], true), []);
  assert.deepEqual(marked(special, [], false), ['clues']);
  assert.deepEqual(marked(special, [answer('A', 'bet', { wager: 0 }), answer('B', 'clues', { clueIndex: 1 })], true), [
    'bet',
  ]);
});

test('the reverse of any edit puts back what stood', () => {
  const halves = fc.integer({ min: -20, max: 20 }).map((count) => count / 2);
  const verdict = fc.option(fc.boolean());
  const editsOfOneEntry = [
    fc.oneof(fc.record({ correct: verdict }), fc.record({ points: halves })).map((values) => answer('A', 'q1', values)),
    fc.record({ correct: verdict, wager: fc.nat(10) }).map((values) => answer('A', 'bet', values)),
    fc
      .record({ correct: verdict, clueIndex: fc.integer({ min: 1, max: 4 }) })
      .map((values) => answer('A', 'clues', values)),
    fc.option(halves).map((points) => roundTotal('A', 'r1', points)),
    fc.constantFrom('r1', 'r2', null).map((roundId) => ({ kind: 'joker', teamId: 'A', roundId })),
    fc.option(halves).map((points) => ({ kind: 'adjustment', adjustmentId: 'x', teamId: 'A', points, reason: 'Hat' })),
  ];
  const pairs = fc.oneof(...editsOfOneEntry.map((edit) => fc.tuple(edit, edit)));
  const property = fc.property(pairs, (edits) => {
    const [first, second] = entriesOf(manual, edits);
    assert.ok(stands(first, [read(reverseOf(second, [first]), manual)]));
    assert.ok(isCleared(read(reverseOf(first, []), manual)));
  });
  fc.assert(property, { seed: 4, numRuns: 500 });
});

test('a total is queried only above what the round can give', () => {
  const queried = [
    [plain, 4],
    [plain, 4.5],
    [special, 14],
    [special, 15],
    [empty, 99],
  ];
  assert.deepEqual(
    queried.map(([round, total]) => exceedsMaximum(event, round, total)),
    [false, true, false, true, false],
  );
});

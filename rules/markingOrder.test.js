import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isRoundDone, roundToMark, teamAfter } from './markingOrder.js';
import { rankTotals } from './testing/rankTotals.js';
import { smallEvent } from './testing/scoredNight.js';

const ALL = [1, 2, 3, 4, 5];
const WITH_A_NO_SHOW = [1, 2, 3, 4];

test('Scoring opens on the round that is being marked', () => {
  const opensOn = (...rounds) => roundToMark(rankTotals(rounds));
  assert.equal(opensOn(), 0);
  assert.equal(opensOn([1, 2]), 0);
  assert.equal(opensOn(ALL), 1);
  assert.equal(opensOn(ALL, [1]), 1);
  assert.equal(opensOn(WITH_A_NO_SHOW, WITH_A_NO_SHOW), 2);
  assert.equal(opensOn(ALL, ALL, ALL), 2);
});

test('a team that has gone home is waited for once, and two half-marked rounds are not done', () => {
  const lastIsDone = (...rounds) => isRoundDone(rankTotals(rounds), rounds.length - 1);
  const allButOne = ALL.slice(0, -1);
  assert.equal(lastIsDone(ALL, allButOne), false);
  assert.equal(lastIsDone(ALL, allButOne, allButOne), true);
  assert.equal(lastIsDone(ALL, [1, 2], [1, 2]), false);
});

test('the next team is found round the end of the list, and is never the same one', () => {
  const next = (from, wanted) => teamAfter(smallEvent().teams, from, ({ name }) => wanted.includes(name))?.name;
  assert.deepEqual(
    [next('B', 'AD'), next('D', 'AD'), next(undefined, 'AD'), next('A', 'A')],
    ['D', 'A', 'A', undefined],
  );
});

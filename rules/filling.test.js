import assert from 'node:assert/strict';
import { test } from 'node:test';
import { awaitsQuestions, suggestedDraw, usualContent } from './filling.js';

const BANK = ['Film', 'Science'];
const roundOf = (fields) => ({ title: 'Round one', questions: [], usualCount: null, usualCategory: null, ...fields });

test('a round is offered the category in its title, else the one it had, if the bank still has it', () => {
  const offered = (fields) => suggestedDraw(roundOf(fields), BANK);
  assert.deepEqual(offered({}), { count: 10, category: null });
  assert.deepEqual(offered({ title: 'FILM', usualCategory: 'Science' }), { count: 10, category: 'Film' });
  assert.deepEqual(offered({ usualCount: 8, usualCategory: 'Science' }), { count: 8, category: 'Science' });
  assert.deepEqual(offered({ usualCount: 0, usualCategory: 'Sport' }), { count: 10, category: null });
});

test('the copy of an empty round awaits questions, unless it was played that way', () => {
  const round = roundOf({ usualCount: 8 });
  const copyFrom = (event) => ({ ...round, ...usualContent(event, round) });
  assert.equal(awaitsQuestions(copyFrom({ lockedAt: null })), true);
  assert.equal(awaitsQuestions(copyFrom({ lockedAt: '2027-01-07T20:00:00Z' })), false);
});

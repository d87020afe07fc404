import assert from 'node:assert/strict';
import { test } from 'node:test';
import { acceptedCheck } from './ai.js';
import { promptKey, questionContent, repeatKey, statusAfterEdit } from './questions.js';

test('a question keeps only the lists of its type, without their blanks', () => {
  const written = { options: [' Po ', '', 'Rhine'], clues: ['Turin', ' '], tags: ['big  rivers', 'big rivers'] };
  const listsOf = (type) => {
    const { options, clues, tags } = questionContent({ ...written, type });
    return [options, clues, tags];
  };
  assert.deepEqual(listsOf('bet'), [[], [], ['big rivers']]);
  assert.deepEqual(listsOf('multipleChoice'), [['Po', 'Rhine'], [], ['big rivers']]);
  assert.deepEqual(listsOf('cascading'), [[], ['Turin'], ['big rivers']]);
});

test('prompts repeat whatever their case, accents and closing mark, but not their signs', () => {
  assert.equal(promptKey('Who wrote  Boléro ?'), promptKey('who wrote bolero'));
  assert.notEqual(promptKey('What is 2 + 2?'), promptKey('What is 2 - 2?'));
  assert.notEqual(
    repeatKey({ prompt: 'Who is this?', answer: 'Ravel' }),
    repeatKey({ prompt: 'Who is this?', answer: 'Verdi' }),
  );
});

test('spaces and empty rows in a form do not unverify a question', () => {
  const verified = {
    type: 'cascading',
    prompt: 'Name it',
    answer: 'Po',
    clues: ['Turin', 'Italy'],
    status: 'verified',
  };
  assert.equal(statusAfterEdit(verified, { ...verified, answer: 'Po ', clues: ['Turin', 'Italy', ''] }), 'verified');
  assert.equal(statusAfterEdit(verified, { ...verified, type: 'standard' }), 'unverified');
});

test('only a verdict of correct verifies a question', () => {
  const statuses = ['correct', 'incorrect', 'unsure'].map((verdict) => acceptedCheck({ verdict }).status);
  assert.deepEqual(statuses, ['verified', 'flagged', 'flagged']);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { similarTeams } from './similarNames.js';

const TEAMS = ['Quizzly Bears', 'Fish & Tips', 'Table 11', 'Café Society', 'Owls', '🍺🍺'].map((name) => ({ name }));
const suggested = (name) => similarTeams(name, TEAMS).map((team) => team.name);

test('articles, punctuation, accents and small slips do not hide a team', () => {
  assert.deepEqual(suggested('The Quizzly Bears!'), ['Quizzly Bears']);
  assert.deepEqual(suggested('quizly bear'), ['Quizzly Bears']);
  assert.deepEqual(suggested('Fish and Tips'), ['Fish & Tips']);
  assert.deepEqual(suggested('cafe society'), ['Café Society']);
});

test('other numbers, short names and other emoji are other teams', () => {
  for (const name of ['Table 12', 'Oils', '🍷', '']) assert.deepEqual(suggested(name), []);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TEAM_COLOURS, spareColour, teamProblems } from './teams.js';

test('new teams take every colour before any is used again', () => {
  const teams = [{ colour: TEAM_COLOURS[2] }];
  while (teams.length < TEAM_COLOURS.length) teams.push({ colour: spareColour(teams) });
  assert.deepEqual(new Set(teams.map((team) => team.colour)), new Set(TEAM_COLOURS));
});

test('a name needs something that can be seen', () => {
  assert.deepEqual(teamProblems({ name: '\u200b \u3164' }), { name: 'Give the team a name' });
  assert.deepEqual(teamProblems({ name: '👨‍🎨' }), {});
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { nextSeason, ruleSentence } from './leagues.js';

const RULE = { rankingRule: 'placementPoints', placePoints: [15, 12, 9], bestOf: 8, attendancePoints: 1 };

test('the rule is one sentence', () => {
  assert.equal(
    ruleSentence(RULE),
    "Each night's top 3 earn 15, 12 and 9 points; only a team's best 8 nights count; every night played adds 1 point.",
  );
  assert.equal(
    ruleSentence({ rankingRule: 'totalPoints', placePoints: [3], attendancePoints: 0 }),
    "Each night's quiz score is added up.",
  );
});

test('the next season follows on, as long and under the same rule', () => {
  for (const [last, next] of [
    [
      ['Season 3', '2027-01-01', '2027-03-31'],
      ['Season 4', '2027-04-01', '2027-06-30'],
    ],
    [
      ['Anchor 2027', '2027-01-01', '2027-12-31'],
      ['Anchor 2028', '2028-01-01', '2028-12-31'],
    ],
    [
      ['Ten Weeks', '2027-01-04', '2027-03-14'],
      ['Ten Weeks 2', '2027-03-15', '2027-05-23'],
    ],
  ]) {
    const league = ([name, seasonStart, seasonEnd]) => ({ name, seasonStart, seasonEnd, ...RULE });
    assert.deepEqual(nextSeason({ ...league(last), id: 'last', publicSlug: 'last' }), league(next));
  }
});

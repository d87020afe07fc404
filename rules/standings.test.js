import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatLead, leadOf, nightsOfTeam, rankLeague, seasonRace } from './standings.js';

/** Each night is `{[team]: total}`. */
function seasonOf(rule, nights) {
  const resultsOf = (totals) =>
    Object.entries(totals).map(([teamId, total]) => ({
      teamId,
      total,
      rank: 1 + Object.values(totals).filter((other) => other > total).length,
    }));
  return {
    league: { rankingRule: 'placementPoints', attendancePoints: 0, ...rule },
    nights: nights.map((totals, night) => ({ title: `Night ${night + 1}`, results: resultsOf(totals) })),
    teams: [...'ABCDEF'].map((name) => ({ teamId: name, name })),
  };
}

const column = (season, field) => rankLeague(season).map((row) => row[field]);
const FIVE_TEAMS = { A: 9, B: 7, C: 7, D: 3, E: -1 };

test('a shared rank earns equal points under each rule', () => {
  assert.deepEqual(column(seasonOf({}, [FIVE_TEAMS]), 'points'), [5, 4, 4, 2, 1]);
  assert.deepEqual(column(seasonOf({ placePoints: [15, 12, 9] }, [FIVE_TEAMS]), 'points'), [15, 12, 12, 0, 0]);
  assert.deepEqual(column(seasonOf({ placePoints: [15, 12, 9] }, [FIVE_TEAMS]), 'rank'), [1, 2, 2, 4, 4]);
  assert.deepEqual(
    column(seasonOf({ rankingRule: 'totalPoints', placePoints: [15] }, [FIVE_TEAMS]), 'points'),
    [9, 7, 7, 3, -1],
  );
});

test('only the best nights count, and every night played earns its attendance points', () => {
  const season = seasonOf({ rankingRule: 'totalPoints', bestOf: 2, attendancePoints: 0.5 }, [
    { A: 8, B: 8 },
    { A: 2 },
    { A: 5 },
  ]);
  assert.deepEqual(column(season, 'points'), [14.5, 8.5]);
  const nights = nightsOfTeam(season, 'A').map(({ title, counted, shared }) => [title, counted, shared]);
  assert.deepEqual(nights, [
    ['Night 3', true, false],
    ['Night 2', false, false],
    ['Night 1', true, true],
  ]);
  assert.deepEqual(seasonRace(season).teams[0].points, [8.5, 11, 14.5]);
});

test('movement is since the night before, and a newcomer has none', () => {
  const season = seasonOf({ rankingRule: 'totalPoints' }, [
    { A: 5, B: 1 },
    { B: 9, C: 7 },
  ]);
  assert.deepEqual(
    [column(season, 'name'), column(season, 'movement')],
    [
      ['B', 'C', 'A'],
      [1, 0, -2],
    ],
  );
});

test("a long season's race is thinned, and still ends on the table's points", () => {
  const { nightCounts, teams } = seasonRace(seasonOf({}, Array(521).fill({ A: 2, B: 1 })));
  assert.deepEqual([nightCounts.length, nightCounts.at(-1), teams[0].points.at(-1)], [26, 521, 1042]);
});

test('a shared lead names no single leader', () => {
  const leadAfter = (totals) => formatLead(leadOf(rankLeague(seasonOf({}, [totals]))));
  assert.equal(leadAfter({ A: 2, B: 2, C: 1 }), 'A and B share the lead on 3');
  assert.equal(leadAfter({ A: 2, B: 2, C: 2 }), '3 teams share the lead on 3');
});

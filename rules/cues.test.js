import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openPoints, tieToBreak, worthSkipping } from './cues.js';
import { afterCommands, showAfter, stateAt } from './testing/presentedNight.js';
import { roundTotal } from './testing/scoredNight.js';

const names = (teams) => teams.map((team) => team.name).join(' ');

function raisedBy(show, from, cmd = 'next', excused = []) {
  const { missing, noShows, level } = openPoints(show, from, afterCommands(show, from, cmd), { excused });
  return [missing.map(({ round, teams }) => `${round.id}: ${names(teams)}`), names(noShows), names(level)];
}

const justBefore = (show, ...step) => afterCommands(show, stateAt(show, ...step), 'back');
const NOTHING = [[], '', ''];

test('missing sheets and no-shows are raised as a table comes up, and not again while it is up', () => {
  const show = showAfter([[5, 4, 3]]);
  assert.deepEqual(raisedBy(show, justBefore(show, 'standings')), [['r1: T4'], 'T4', '']);
  assert.deepEqual(raisedBy(show, stateAt(show, 'handIn'), 'standings'), [['r1: T4'], 'T4', '']);
  assert.deepEqual(raisedBy(show, stateAt(show, 'handIn')), NOTHING);
  assert.deepEqual(raisedBy(show, stateAt(show, 'standings'), 'blank'), NOTHING);
  const { missing } = openPoints(show, stateAt(show, 'standings', 'r1'), stateAt(show, 'standings', 'r2'));
  assert.equal(names(missing.at(-1).teams), 'T1 T2 T3 T4');
});

test('a wholly unmarked round counts only when it was the last handed in, and makes nobody a no-show', () => {
  const unmarked = showAfter();
  assert.deepEqual(raisedBy(unmarked, justBefore(unmarked, 'standings')), [['r1: T1 T2 T3 T4'], '', '']);
  const dropped = showAfter([[], [4, 3, 2, 1]]);
  assert.deepEqual(raisedBy(dropped, justBefore(dropped, 'standings', 'r2')), NOTHING);
});

test("a late team's first sheet, once excused, is raised again only in its own round and for the finale", () => {
  const totals = [
    [5, 4, 3],
    [5, 4, 3, 2],
  ];
  const show = showAfter(totals);
  const excused = [{ round: { id: 'r1' }, teams: [{ teamId: 'T4' }] }];
  const lacking = [['r1: T4'], '', ''];
  assert.deepEqual(raisedBy(show, justBefore(show, 'standings', 'r2')), lacking);
  assert.deepEqual(raisedBy(show, justBefore(show, 'standings', 'r2'), 'next', excused), NOTHING);
  assert.deepEqual(raisedBy(show, justBefore(show, 'standings', 'r1'), 'next', excused), lacking);
  assert.deepEqual(raisedBy(show, justBefore(show, 'final'), 'next', excused), lacking);
  const closed = showAfter(totals, { status: 'scoringClosed' });
  assert.deepEqual(raisedBy(closed, justBefore(closed, 'final')), NOTHING);
});

test('equal totals are raised before the finale, if they touch the podium', () => {
  const level = showAfter([
    [5, 4, 2, 1],
    [4, 5, 2, 1],
  ]);
  assert.deepEqual(raisedBy(level, justBefore(level, 'final')), [[], '', 'T2 T1']);
  assert.deepEqual(raisedBy(level, stateAt(level, 'final')), NOTHING);
  const cues = [['roundIntro', 'r2'], ['handIn', 'r2'], ['standings', 'r2'], ['final']];
  assert.deepEqual(
    cues.map((step) => names(tieToBreak(level, stateAt(level, ...step)))),
    ['', 'T2 T1', 'T2 T1', ''],
  );
});

test("a Bet with no verdict is raised for its own round's standings, and again for the finale", () => {
  const onSheet = { kind: 'answer', teamId: 'T4', roundId: 'r1' };
  const entries = [
    { ...onSheet, questionId: 'q1', correct: true },
    { ...onSheet, questionId: 'bet', wager: 8 },
    ...['T1', 'T2', 'T3'].map((teamId) => roundTotal(teamId, 'r1', 9)),
  ];
  const show = showAfter([[], [4, 3, 2, 1]], {}, entries);
  const betsAfter = (from) =>
    openPoints(show, from, afterCommands(show, from, 'next'), { entries }).bets.map(({ teams }) => names(teams));
  assert.deepEqual(betsAfter(justBefore(show, 'standings', 'r1')), ['T4']);
  assert.deepEqual(betsAfter(stateAt(show, 'handIn', 'r1')), []);
  assert.deepEqual(betsAfter(justBefore(show, 'standings', 'r2')), []);
  assert.deepEqual(betsAfter(justBefore(show, 'final')), ['T4']);
});

test("the last round's standings and a needless tie-break may be skipped", () => {
  const tieBreak = { tieBreakPrompt: 'How many?', tieBreakAnswer: 7 };
  function offerBefore(show, ...step) {
    const offer = worthSkipping(show, justBefore(show, ...step), stateAt(show, ...step));
    return offer && [offer.reason, show.deck[offer.slideIndex].kind];
  }
  const clear = showAfter([[4, 3, 2, 1]], tieBreak);
  assert.equal(offerBefore(clear, 'standings', 'r1'), null);
  assert.deepEqual(offerBefore(clear, 'standings', 'r2'), ['spoiler', 'tieBreak']);
  assert.deepEqual(offerBefore(clear, 'tieBreak'), ['needless', 'final']);
  assert.equal(offerBefore(showAfter([[4, 4, 2, 1]], tieBreak), 'tieBreak'), null);
});

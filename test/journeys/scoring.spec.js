import { planNight, sendEdits, sums, totalEdit } from '../../server/testing/nights.js';
import { LAPTOP, button, expect, expectAccessible, shown, test } from '../support/journey.js';
import {
  BET,
  CASCADING,
  cell,
  enterTotals,
  expectRankings,
  expectSavedTotals,
  key,
  markSheet,
  numberedTeams,
  scoringPath,
  tapKeys,
  totalCell,
} from '../support/scoring.js';

const roundOf = (questions, fields) => ({ title: 'Science', questions, ...fields });

test('acceptance 3: three ticks at 2 points give 6, and the rankings follow', async ({ host, open }) => {
  const event = await planNight(host, { defaultPoints: 2, teams: ['Bravo', 'Alpha'], rounds: [roundOf(sums(4))] });
  const page = await open(`/app/events/${event.id}/scoring`, { as: host, on: LAPTOP });
  await expectRankings(page, ['=1 Alpha 0', '=1 Bravo 0']);
  for (const number of [1, 2, 4]) await cell(page, 'Alpha', number).click();
  await expectRankings(page, ['1 Alpha 6', '2 Bravo 0']);
  await expect(page.getByRole('group')).toContainText([/Bravo.*–/, /Alpha.*6/]);
  await expect(page.getByRole('button', { name: '1 of 2 entered Missing: Bravo' })).toBeVisible();
  await expectSavedTotals(host, event, { Alpha: 6 });
  await expectAccessible(page);

  await button(page, 'Undo').click();
  await expectSavedTotals(host, event, { Alpha: 4 });
});

test('acceptance 4: a wrong Bet with a wager of 7 costs 7', async ({ host, open }) => {
  const event = await planNight(host, { defaultPoints: 10, rounds: [roundOf([...sums(1), BET])] });
  const page = await open(scoringPath(event, 'sheet'), { as: host });
  await cell(page, 'Alpha', 1).tap();
  await cell(page, 'Alpha', 2, 'wager').tap();
  await tapKeys(page, '7');
  await expectSavedTotals(host, event, { Alpha: 10 });
  await cell(page, 'Alpha', 2, 'wrong').tap();
  await expect(page.getByRole('button', { name: '1 Alpha 3 Rankings' })).toBeVisible();

  await button(page, 'Next team').tap();
  await cell(page, 'Bravo', 2, 'right').tap();
  await expect(shown(page, 'Enter the wager first')).toBeVisible();
  await expectAccessible(page);
  await tapKeys(page, '4');
  await expectSavedTotals(host, event, { Alpha: 3, Bravo: 4 });
});

test('acceptance 5: right at clue 2 of 4 earns 3 of 4 points', async ({ host, open }) => {
  const rounds = [roundOf([...sums(8), CASCADING], { pointsPerQuestion: 4 })];
  const event = await planNight(host, { teams: numberedTeams(60), rounds });
  const page = await open(scoringPath(event, 'grid'), { as: host });
  await page.getByRole('button', { name: '0 of 60 entered' }).tap();
  await expect(cell(page, 'Team 57', 1)).toHaveCount(0);
  await page.getByRole('searchbox').fill('57');
  await page.keyboard.press('Enter');
  await cell(page, 'Team 57', 9, 'clue').tap();
  await expect(key(page, '5')).toHaveCount(0);
  await tapKeys(page, '2');
  await cell(page, 'Team 57', 9).tap();
  await expectSavedTotals(host, event, { 'Team 57': 3 });

  await expect(cell(page, 'Team 57', 1)).not.toBeInViewport();
  await expect(button(page, 'Team 57')).toBeInViewport({ ratio: 1 });
  await expect(button(page, 'About question 9')).toBeInViewport();
});

test('acceptance 6: of two equal totals, the higher last round ranks first', async ({ host, open }) => {
  const event = await planNight(host, { rounds: [roundOf(sums(6)), { title: 'Music', questions: [] }] });
  await sendEdits(host, event, [totalEdit(event, 'Alpha', 0, 6), totalEdit(event, 'Bravo', 0, 3)]);
  const page = await open(`/app/events/${event.id}/scoring`, { as: host });
  await expect(shown(page, 'Scored by totals')).toBeVisible();
  await tapKeys(page, '2', '5');
  await page.getByRole('button', { name: 'Rankings' }).tap();
  await expectRankings(page, ['1 Bravo on the last round Up 1 place 8', '2 Alpha on the last round Down 1 place 8']);
  await expectAccessible(page);
});

test('manual mode takes halves and minus points, and refuses the rest beside the cell', async ({ host, open }) => {
  const event = await planNight(host, { scoringMode: 'manual' });
  const page = await open(scoringPath(event, 'grid'), { as: host });
  const refusal = page.getByRole('group', { name: 'Alpha' }).getByRole('alert');
  await cell(page, 'Alpha', 1, 'points').tap();
  await tapKeys(page, '1', '2', 'And a half', 'Enter', 'Minus', '3', 'Enter', '1', '0', '1', 'Enter');
  await expect(refusal).toHaveText('Points go from −50 to 100');
  await expect(refusal).toBeInViewport({ ratio: 1 });
  await expectAccessible(page);
  await cell(page, 'Alpha', 3, 'points').fill('2.3');
  await cell(page, 'Bravo', 1, 'points').fill('2,5');
  await expect(refusal).toHaveText('Use whole or half points, such as 2 or 2.5');

  await page.getByRole('tab', { name: 'Sheet' }).tap();
  await expect(shown(page, 'Not saved: Alpha, question 3')).toBeVisible();
  await cell(page, 'Bravo', 2).tap();
  await expectSavedTotals(host, event, { Alpha: 9.5, Bravo: 3.5 });
  await page.reload();
  await expect(page.getByRole('tab', { name: 'Sheet', selected: true })).toBeVisible();
});

test('only a tap marks: no scroll, pinch or cancelled touch does, and a long press unmarks', async ({ host, open }) => {
  const event = await planNight(host, { teams: numberedTeams(30) });
  const page = await open(scoringPath(event, 'grid'), { as: host });
  const tick = cell(page, 'Team 6', 1);
  const devTools = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) => devTools.send('Input.dispatchTouchEvent', { type, touchPoints });
  const { x, y } = await tick.boundingBox();
  const finger = (lift = 0, id = 0) => ({ id, x: x + 20, y: y + 20 - lift });

  await tick.tap();
  await expect(tick).toBeChecked();
  await touch('touchStart', finger());
  await expect(tick).not.toBeChecked();
  await touch('touchEnd');

  await touch('touchStart', finger());
  await touch('touchCancel');
  await touch('touchStart', finger(), finger(100, 1));
  await touch('touchEnd');
  await touch('touchStart', finger());
  for (const lift of [20, 40]) await touch('touchMove', finger(lift));
  await touch('touchEnd');

  // As a screen reader does.
  await cell(page, 'Team 7', 1).dispatchEvent('click');
  await expectSavedTotals(host, event, { 'Team 6': 0, 'Team 7': 1 });
  expect((await host.get(`/events/${event.id}/history`)).total).toBe(3);
});

test('two thumbs whose taps overlap mark both cells', async ({ host, open }) => {
  const event = await planNight(host, { rounds: [roundOf(sums(3))] });
  const page = await open(scoringPath(event, 'grid'), { as: host });
  const devTools = await page.context().newCDPSession(page);

  async function thumbOn(team, id) {
    const { x, y } = await cell(page, team, 1).boundingBox();
    return { id, x: x + 20, y: y + 20 };
  }
  const [left, right] = [await thumbOn('Alpha', 0), await thumbOn('Bravo', 1)];
  const steps = [
    ['touchStart', left],
    ['touchStart', left, right],
    ['touchMove', { ...left, x: left.x + 2 }, right],
    ['touchEnd', left],
    ['touchEnd', right],
  ];
  const startedAt = Date.now() / 1000;
  for (const [index, [type, ...touchPoints]] of steps.entries()) {
    await devTools.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp: startedAt + index * 0.06 });
  }
  await expectSavedTotals(host, event, { Alpha: 1, Bravo: 1 });
  expect((await host.get(`/events/${event.id}/history`)).total).toBe(2);
});

test('the grid works by keyboard, as a spreadsheet does', async ({ host, open }) => {
  const event = await planNight(host, { rounds: [roundOf([...sums(2), BET, CASCADING], { pointsPerQuestion: 4 })] });
  const page = await open(scoringPath(event, 'grid'), { as: host, on: LAPTOP });
  const press = async (keys) => {
    for (const name of keys.split(' ')) await page.keyboard.press(name);
  };
  await cell(page, 'Alpha', 1).focus();
  await press('1 0 1 1 Enter');
  await expect(shown(page, 'A wager is a whole number from 0 to 10')).toBeVisible();
  await press('5 ArrowRight 1 6 ArrowRight');
  await expect(shown(page, 'This question has clues 1 to 4')).toBeVisible();
  await press('3 Tab Space');
  await expectRankings(page, ['1 Alpha 11', '2 Bravo 0']);

  await press('Enter ArrowLeft 2 Escape ArrowLeft ArrowLeft ArrowLeft ArrowLeft Space ArrowUp ArrowLeft Delete');
  await expect(cell(page, 'Bravo', 4, 'clue')).toHaveValue('');
  await expectRankings(page, ['1 Alpha 7', '2 Bravo 4']);
  await press('Control+z');
  await expectSavedTotals(host, event, { Alpha: 11, Bravo: 4 });
});

test('a round of 60 is drawn a stretch at a time, and can be typed from end to end', async ({ host, open }) => {
  const event = await planNight(host, { rounds: [roundOf(sums(60))] });
  const page = await open(scoringPath(event, 'grid'), { as: host, on: LAPTOP });
  await cell(page, 'Alpha', 1).focus();
  await expect(cell(page, 'Alpha', 60)).toHaveCount(0);
  await page.keyboard.type('110'.repeat(21));
  await expectSavedTotals(host, event, { Alpha: 40, Bravo: 2 });

  await button(page, 'About question 60').scrollIntoViewIfNeeded();
  const middles = await Promise.all(
    [cell(page, 'Alpha', 60), button(page, 'About question 60')].map(async (part) => {
      const { x, width } = await part.boundingBox();
      return x + width / 2;
    }),
  );
  expect(middles[0]).toBe(middles[1]);
});

test('25 totals take 25 taps, and odd ones can be typed', async ({ host, open }) => {
  const event = await planNight(host, { teams: numberedTeams(25), rounds: [roundOf(sums(10)), roundOf(sums(10))] });
  const page = await open(scoringPath(event, 'totals'), { as: host });
  expect(await enterTotals(page, host, event)).toBe(25);
  await expect(shown(page, '25 of 25 entered')).toBeVisible();

  await totalCell(page, 'Team 25').fill('2.3');
  await page.keyboard.press('Enter');
  await expect(shown(page, 'Use whole or half points')).toBeInViewport({ ratio: 0.9 });
  await page.keyboard.press('Escape');

  await button(page, 'Next round').tap();
  await tapKeys(page, '6', 'Add a half', 'Skip', '9', 'Undo');
  await expect(totalCell(page, 'Team 3')).toBeFocused();
  await tapKeys(page, 'Type another number', 'Minus', '2', 'Enter', '7', '7', 'Enter');
  await button(page, 'Change it').tap();
  await tapKeys(page, '1', '2', 'Enter');
  await expect(shown(page, 'The most that Science can give is 10')).toBeVisible();
  await button(page, 'Keep 12').tap();
  await expect(shown(page, 'Missing: Team 2, Team 5,')).toBeVisible();
  await expect(totalCell(page, 'Team 5')).toBeFocused();
  await expectSavedTotals(host, event, { 'Team 1': 0 + 6.5, 'Team 2': 7, 'Team 3': 3 - 2, 'Team 4': 10 + 12 });
  await expectAccessible(page);
});

test('a sheet takes at most 6 taps, in any order, and says when a total replaces it', async ({ host, open }) => {
  const event = await planNight(host, {
    teams: ['Alpha', 'Bravo', 'Café Society', 'Delta'],
    rounds: [roundOf(sums(10)), roundOf(sums(1))],
  });
  const page = await open(scoringPath(event, 'sheet'), { as: host });
  const lastTick = cell(page, 'Alpha', 10);
  await expect(lastTick).toBeInViewport({ ratio: 1 });
  const placeWhileOnline = await lastTick.boundingBox();
  await page.context().setOffline(true);
  expect(await markSheet(page, 'Alpha', 5)).toBe(6);
  await expect(shown(page, 'Offline · 10 pending changes')).toBeVisible();
  expect(await lastTick.boundingBox()).toEqual(placeWhileOnline);
  await page.context().setOffline(false);

  await page.getByRole('button', { name: 'Choose another team' }).tap();
  await page.getByRole('searchbox').fill('cafe');
  await page.getByRole('button', { name: 'Café Society Missing' }).tap();
  expect(await markSheet(page, 'Café Society', 2)).toBe(3);
  await button(page, 'Next team').tap();
  expect(await markSheet(page, 'Delta', 10)).toBe(1);
  await button(page, 'Next team').tap();
  await button(page, 'Undo').tap();
  await expect(cell(page, 'Delta', 1)).not.toBeChecked();
  await expectSavedTotals(host, event, { Alpha: 5, Bravo: 0, 'Café Society': 2, Delta: 0 });

  await sendEdits(host, event, [totalEdit(event, 'Alpha', 0, 8)]);
  await page.getByRole('tab', { name: 'Grid' }).tap();
  await expect(shown(page, 'A total of 8 replaces the answers')).toBeVisible();
  await button(page, 'Clear the total of Alpha').tap();
  await expect(cell(page, 'Alpha', 1)).toBeChecked();
  await button(page, 'Café Society').tap();
  await button(page, 'Remove the marks of Café Society in Science').tap();
  await button(page, 'Remove').tap();
  await expectSavedTotals(host, event, { Alpha: 5, 'Café Society': 0 });
  await button(page, 'Close').tap();

  await page.getByRole('tab', { name: 'Sheet' }).tap();
  await button(page, 'Round 2, Science').tap();
  await button(page, 'Remote').tap();
  await button(page, 'Scoring').tap();
  await expect(cell(page, 'Alpha', 1)).not.toBeChecked();
  await expect(page).toHaveURL(/round=2/);
});

import { answerEdit, planNight, playNight, sendEdits, sums } from '../../server/testing/nights.js';
import { LAPTOP, button, chooseFromMore, expect, expectAccessible, field, shown, test } from '../support/journey.js';
import {
  cell,
  coHostDevice,
  expectRankings,
  expectSavedTotals,
  scoringPath,
  tapKeys,
  totalCell,
} from '../support/scoring.js';

test('a real night: joker, penalty, dispute, late team, no-show, tie-break and the close', async ({ host, open }) => {
  const event = await planNight(host, { teams: ['Alpha', 'Bravo', 'Ghosts'] });
  const ticks = [
    ['Alpha', 0],
    ['Alpha', 1],
    ['Bravo', 0],
    ['Bravo', 1],
    ['Bravo', 2],
  ];
  await sendEdits(
    host,
    event,
    ticks.map(([team, question]) => answerEdit(event, team, 0, question)),
  );
  const page = await open(scoringPath(event, 'grid'), { as: host, on: LAPTOP });
  const dialog = page.getByRole('dialog');
  const finish = async (title) => {
    await expectAccessible(page);
    await button(dialog, title).click();
  };

  await chooseFromMore(page, 'Jokers');
  await field(dialog, 'Bravo').click();
  await finish('Done');
  await chooseFromMore(page, 'Bonus or penalty');
  await dialog.getByRole('button', { name: 'Bravo' }).click();
  await dialog.getByRole('radio', { name: 'Penalty' }).click();
  await field(dialog, 'Points').fill('2');
  await field(dialog, 'Reason').fill('Phone out');
  await finish('Save');
  await expectRankings(page, ['1 Bravo 4', '2 Alpha 2', '3 Ghosts 0']);

  await button(page, 'About question 3').click();
  await button(dialog, 'Add a correction').click();
  await field(page, 'Correction').fill('Misprinted on the slide');
  await button(page, 'Save').click();
  await button(dialog, 'Void this question').click();
  await finish('Close');
  await expectRankings(page, ['1 Bravo on the last round 2', '2 Alpha on the last round 2', '3 Ghosts 0']);

  await chooseFromMore(page, 'Add a late team');
  await dialog.locator('input').first().fill('Stragglers');
  await page.keyboard.press('Enter');
  await cell(page, 'Stragglers', 1).click();
  await cell(page, 'Stragglers', 1).click();
  await button(page, 'Stragglers').click();
  await expect(dialog).toContainText(/1\. 100Wrong0.*Question 2Unmarked0/);
  await dialog.getByRole('tab', { name: 'History' }).click();
  await expect(dialog).toContainText(`Round 1, question 1: Right · 1 point → WrongChanged by ${host.user.displayName}`);
  await finish('Close');
  await page.context().setOffline(true);
  await chooseFromMore(page, 'No-shows');
  await button(dialog, 'Remove Ghosts').click();
  await expect(shown(dialog, 'Every team has a mark')).toBeVisible();
  await button(dialog, 'Done').click();

  await expect(shown(page, 'Totals on the podium are equal')).toBeVisible();
  await button(page, 'Tie-break').click();
  await field(dialog, 'Question').fill('How many metres high is Everest?');
  await field(dialog, 'Answer').fill('8849');
  await field(dialog, 'Guess of Alpha').fill('9000');
  await field(dialog, 'Guess of Bravo').fill('8000');
  await finish('Save');
  await expectRankings(page, ['1 Alpha on the tie-break 2', '2 Bravo on the tie-break 2', '3 Stragglers 0']);
  await page.context().setOffline(false);

  await page.getByRole('tab', { name: 'Sheet' }).click();
  await expect(shown(page, 'Misprinted on the slide')).toBeVisible();
  await button(page, 'Close scoring').first().click();
  await expect(button(page, 'Reopen scoring')).toBeVisible();
  await cell(page, 'Stragglers', 2).click();
  await expect(page.getByRole('alert')).toContainText('Scoring is closed');
  await button(page, 'Complete').click();
  await expect(page).toHaveURL(/share/);
  await expectSavedTotals(host, event, { Alpha: 2, Bravo: 2, Stragglers: 0 });
});

test('two browsers score one round together, until the co-host is revoked', async ({ server, host, open }) => {
  const rounds = [{ title: 'Sums', questions: sums(4) }];
  const event = await planNight(host, { teams: ['Alpha', 'Bravo', 'Charlie'], rounds, status: 'scheduled' });
  const friend = await server.signIn();
  const { invitation, device } = await coHostDevice(host, friend, event);
  const coHost = await open(scoringPath(event, 'sheet'), device);
  await expect(shown(coHost, 'The host has not gone live yet')).toBeVisible();
  await button(coHost, 'All right').tap();

  const page = await open(scoringPath(event, 'sheet'), { as: host });
  await button(page, 'Go live').tap();
  await button(page.getByRole('dialog'), 'Go live').tap();
  await expect(page.getByRole('button', { name: '1 Alpha 4' })).toBeVisible();
  await page.getByRole('button', { name: 'Choose another team' }).tap();
  await page.getByRole('button', { name: `Alpha ${friend.user.displayName} is marking` }).tap();
  await expect(shown(page, `${friend.user.displayName} has this sheet open`)).toBeVisible();

  await button(coHost, 'Next team').tap();
  await cell(coHost, 'Bravo', 2).tap();
  await expect(shown(page, 'Missing: Charlie')).toBeVisible();
  await button(page, 'Next team').tap();
  await cell(page, 'Charlie', 1).tap();
  await expect(shown(coHost, '3 of 3 entered')).toBeVisible();
  await button(coHost, 'More').tap();
  await expect(coHost.getByRole('dialog')).toContainText('Jokers');
  await expect(shown(coHost, /Close scoring|late team|No-shows/)).toHaveCount(0);

  await host.delete(`/events/${event.id}/invitations/${invitation.id}`);
  await expect(shown(coHost, 'You are no longer a co-host of this event')).toBeVisible();
  await expect(coHost.getByRole('checkbox')).toHaveCount(0);
  await cell(page, 'Charlie', 2).tap();
  await expectSavedTotals(host, event, { Alpha: 4, Bravo: 1, Charlie: 2 });
});

test('the morning after, fixes are collected and then applied in one step', async ({ server, host, open }) => {
  const event = await playNight(host, { Alpha: 2, Bravo: 1 });
  const { publicSlug } = await host.post(`/events/${event.id}/publish`);
  const page = await open(scoringPath(event, 'totals'), { as: host });
  await expect(totalCell(page, 'Bravo')).not.toBeEditable();
  await button(page, 'Correct a score').tap();
  await totalCell(page, 'Bravo').tap();
  await tapKeys(page, '3');
  await expect(page.getByRole('button', { name: '1 Bravo 3' })).toBeVisible();
  await button(page, 'Go back').tap();
  await button(page, 'Keep correcting').tap();
  await button(page, 'Review and apply').tap();
  await expect(page.getByRole('dialog')).toContainText(/Bravo.*1.* → .*3/);
  await expectSavedTotals(host, event, { Alpha: 2, Bravo: 1 });
  expect((await server.visitor.send('GET', `/r/${publicSlug}`)).status).toBe(200);

  await button(page, 'Apply').tap();
  await expect(shown(page, 'This night is completed')).toBeVisible();
  await expect(totalCell(page, 'Bravo')).toHaveValue('3');
  await expectSavedTotals(host, event, { Alpha: 2, Bravo: 3 });
  expect(await server.visitor.get(`/r/${publicSlug}`)).toMatch(/^(?:(?!Alpha).)*Bravo/s);
});

test('a night that is not live says why it takes no marks', async ({ host, open }) => {
  const event = await planNight(host, { status: 'draft' });
  const page = await open(scoringPath(event, 'nonsense', 99), { as: host });
  await expect(shown(page, 'Nothing to score yet')).toBeVisible();
  await host.post(`/events/${event.id}/status`, { status: 'scheduled' });
  await page.reload();
  await expect(shown(page, 'Marking starts when you go live')).toBeVisible();
  await expect(page).toHaveURL(scoringPath(event, 'sheet'));
  await cell(page, 'Alpha', 1).tap();
  await expect(page.getByRole('alert')).toBeVisible();
  await expect(cell(page, 'Alpha', 1)).not.toBeChecked();
  await host.post(`/events/${event.id}/status`, { status: 'cancelled' });
  await expect(shown(page, 'This event was cancelled')).toBeVisible();
  await expectAccessible(page);
});

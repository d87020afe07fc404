import { readFile } from 'node:fs/promises';
import { createLeague, thursday } from '../../server/testing/leagues.js';
import { planNight, playNight, sendEdits, totalEdit } from '../../server/testing/nights.js';
import { LAPTOP, button, chooseFromMore, expect, expectAccessible, field, shown, test } from '../support/journey.js';

const tableOf = (page) =>
  page.getByRole('button', { name: /, played \d+, points/ }).evaluateAll((rows) => rows.map((row) => row.ariaLabel));

test('acceptance 7: completing a night of five teams gives 5 placement points down to 1', async ({ host, open }) => {
  const page = await open('/app/leagues', { as: host });
  await expect(shown(page, 'No leagues yet')).toBeVisible();
  await button(page, 'New league').click();
  await button(page, 'Save').click();
  await expect(shown(page, 'Give the league a name')).toBeVisible();
  await field(page, 'League name').fill('Anchor League');
  await page.getByRole('radio', { name: 'Placement points' }).click();
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(shown(page, 'No results yet')).toBeVisible();

  const totals = { Alpha: 12, Bravo: 40, Charlie: 31, Delta: 7, Echo: 22 };
  const event = await planNight(host, { leagueId: page.url().split('/').at(-1), teams: Object.keys(totals) });
  await sendEdits(
    host,
    event,
    Object.entries(totals).map(([team, points]) => totalEdit(event, team, 0, points)),
  );
  await page.goto(`/app/events/${event.id}`);
  await button(page, 'Close scoring').click();
  await button(page, 'Complete').click();
  await button(page, 'Anchor League Bravo lead on 5').click();
  await expect
    .poll(() => tableOf(page))
    .toEqual([
      '1. Bravo, played 1, points 5',
      '2. Charlie, played 1, points 4',
      '3. Echo, played 1, points 3',
      '4. Alpha, played 1, points 2',
      '5. Delta, played 1, points 1',
    ]);
  await expectAccessible(page);

  await page.getByRole('tab', { name: 'Share' }).click();
  await expect(page).toHaveURL(/tab=share$/);
  await page.reload();
  await expect(shown(page, 'Not published')).toBeVisible();
});

test('a season gets its own rule, a public page and a successor', async ({ host, open }) => {
  const { id: leagueId } = await createLeague(host);
  await playNight(host, { Alpha: 30, Bravo: 10 }, { leagueId, startsAt: thursday(0), title: 'Opener' });
  await playNight(host, { Alpha: 10, Bravo: 11 }, { leagueId, startsAt: thursday(1) });
  await playNight(host, { Alpha: 10, Bravo: 12 }, { leagueId, startsAt: thursday(13) });
  const page = await open(`/app/leagues/${leagueId}`, { as: host, on: LAPTOP });
  const dialog = page.getByRole('dialog');
  await expect(shown(page, 'Dated outside the season')).toHaveCount(1);

  await button(page, 'Edit league').click();
  await page.getByRole('radio', { name: 'Placement points' }).click();
  await button(page, 'Adjust the rule').click();
  await field(page, 'Points by place').fill('10,6');
  await field(page, 'Best nights that count').fill('2');
  await field(page, 'Points for turning up').fill('0,5');
  await button(page, 'Save').click();
  await expect
    .poll(() => tableOf(page))
    .toEqual(['1. Bravo, played 3, points 21.5', '2. Alpha, played 3, points 17.5, Down 1']);
  await expect(shown(page, "top 2 earn 10 and 6 points; only a team's best 2 nights count")).toBeVisible();
  await expect(page.getByRole('img', { name: 'Bravo: 6.5, 17, 21.5. Alpha: 10.5, 17, 17.5' })).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: '1. Bravo' }).press('Enter');
  await expect(shown(dialog, 'Opener')).toHaveCSS('text-decoration-line', 'line-through');
  await expect(shown(dialog, 'Not counted')).toHaveCount(1);
  await expectAccessible(page);
  await button(dialog, 'Close').click();

  const [download] = await Promise.all([page.waitForEvent('download'), chooseFromMore(page, 'Export standings')]);
  expect(download.suggestedFilename()).toBe('Winter-League-standings.csv');
  expect(await readFile(await download.path(), 'utf8')).toContain('1,Bravo,3,2,21.5');

  await button(page, 'Publish').click();
  const [publicPage] = await Promise.all([page.context().waitForEvent('page'), button(page, 'Open page').click()]);
  await expect(publicPage.getByRole('row', { name: '2 Alpha Down 1 3 17.5' })).toBeVisible();
  await expectAccessible(publicPage);
  await publicPage.close();

  await button(page, 'Start next season').click();
  await expect(field(page, 'Season starts')).toHaveValue('2025-04-01');
  await button(page, 'Save').click();
  await expect(shown(page, 'No results yet')).toBeVisible();
  await expect(shown(page, 'top 2 earn 10 and 6 points')).toBeVisible();
  await chooseFromMore(page, 'Delete');
  await button(dialog, 'Delete').click();

  await expect(shown(page, 'After 3 nights')).toBeVisible();
  await chooseFromMore(page, 'Delete');
  await button(dialog, 'Archive').click();
  await expect(shown(page, 'League archived')).toBeVisible();
  expect((await host.get('/leagues')).items).toMatchObject([{ id: leagueId, status: 'archived' }]);
});

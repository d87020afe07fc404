import { addCoHost } from '../../server/testing/coHosts.js';
import { advance, planNight, sendEdits, teamIdOf, totalEdit } from '../../server/testing/nights.js';
import { LAPTOP, button, expect, expectAccessible, field, shown, test } from '../support/journey.js';

const gridOf = (event) => `/app/events/${event.id}/scoring?view=grid`;
const cell = (page, team, question) => page.getByLabel(new RegExp(`^${team}, question ${question}\\b`));

async function totals(host, event) {
  const { items } = await host.get(`/events/${event.id}/rankings`);
  return Object.fromEntries(items.map(({ name, total }) => [name, total]));
}

async function goOffline(page) {
  await expect(cell(page, 'Alpha', 1)).toBeVisible();
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.context().setOffline(true);
  await expect(shown(page, /^Offline/)).toBeVisible();
}

const goOnline = (page) => page.context().setOffline(false);

test('acceptance 9: four scores entered offline outlast a reload, and reach the server', async ({ host, open }) => {
  const event = await planNight(host);
  const page = await open(gridOf(event), { as: host, serviceWorkers: 'allow' });
  const place = await cell(page, 'Bravo', 3).boundingBox();
  await goOffline(page);
  await cell(page, 'Alpha', 1).click();
  await cell(page, 'Alpha', 2).click();
  await page.reload();
  await expect(cell(page, 'Alpha', 2)).toBeChecked();
  await cell(page, 'Alpha', 3).click();

  const secondWindow = await page.context().newPage();
  await secondWindow.goto(gridOf(event));
  await cell(secondWindow, 'Bravo', 1).click();
  // It stays open: a page that is going away slips out of Chromium's pretended outage, and may send its queue.
  await page.bringToFront();
  await expect(cell(page, 'Bravo', 1)).toBeChecked();
  await expectAccessible(page);
  expect(await cell(page, 'Bravo', 3).boundingBox()).toEqual(place);
  await button(page, 'Offline · 4 pending changes').click();
  await expect(shown(page, 'Bravo · Round 1, question 1')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Close').click();
  expect(await totals(host, event)).toEqual({ Alpha: 0, Bravo: 0 });

  await goOnline(page);
  await expect(shown(page, /^Offline|pending change/)).toHaveCount(0);
  expect(await totals(host, event)).toEqual({ Alpha: 3, Bravo: 1 });
  expect(await cell(page, 'Bravo', 3).boundingBox()).toEqual(place);
});

test('in a cellar, a host starts the app, goes live and adds a late team', async ({ host, open }) => {
  const event = await planNight(host, { status: 'scheduled' });
  const page = await open(gridOf(event), { as: host, serviceWorkers: 'allow' });
  await goOffline(page);
  await host.post('/teams', { name: 'Last Orders' });

  await page.goto('/');
  await shown(page, event.title).click();
  await button(page, 'Go live').click();
  await button(page.getByRole('dialog'), 'Go live').click();
  await button(page, 'Scoring').click();
  await page.getByRole('tab', { name: 'Grid' }).click();
  await button(page, 'More').click();
  await shown(page, 'Add a late team').click();
  await field(page, 'Team name').fill('last orders');
  await button(page, 'Add team').click();
  await cell(page, 'last orders', 1).click();
  await expect(shown(page, 'Offline · 3 pending changes')).toBeVisible();

  await goOnline(page);
  await expect(shown(page, /^Offline|pending change/)).toHaveCount(0);
  await expect(cell(page, 'Last Orders', 1)).toBeChecked();
  expect(await totals(host, event)).toEqual({ 'Last Orders': 1, Alpha: 0, Bravo: 0 });
});

test('marks that arrive too late are held or rejected, and the host settles each', async ({ host, open }) => {
  const event = await planNight(host, { teams: ['Alpha', 'Bravo', 'Charlie', 'Delta'] });
  const page = await open(gridOf(event), { as: host, serviceWorkers: 'allow' });
  await goOffline(page);
  for (const team of ['Alpha', 'Charlie', 'Delta']) await cell(page, team, 1).click();
  for (const team of ['Charlie', 'Delta']) await host.delete(`/events/${event.id}/teams/${teamIdOf(event, team)}`);
  await host.delete(`/teams/${teamIdOf(event, 'Delta')}`);
  await advance(host, event.id, 'completed');

  await goOnline(page);
  await expect(shown(page, '1 change rejected')).toBeVisible();
  await page.reload();
  await shown(page, '1 change rejected').click();
  await expect(shown(page, 'That team is not in this event')).toBeVisible();
  await expect(shown(page, 'Charlie · Round 1, question 1')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Dismiss: Delta · Round 1, question 1').click();
  await button(page, 'Reopen and apply').click();
  await button(page, 'Put the team back').click();
  await expect(shown(page, 'Nothing left to settle')).toBeVisible();

  await advance(host, event.id, 'completed');
  await sendEdits(host, event, [totalEdit(event, 'Bravo', 0, 3)]);
  await page.goto('/app/');
  await button(page, '1 held change').click();
  await expect(shown(page, `${event.title}: 1 held change`)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Discard').click();
  await button(page.getByRole('dialog', { name: 'Discard 1 held change?' }), 'Discard').click();
  await expect(shown(page, 'Nothing left to settle')).toBeVisible();
  expect(await totals(host, event)).toEqual({ Alpha: 1, Charlie: 1, Bravo: 0 });
});

test('a co-host catches up after a drop, and both hear of the mark that was overridden', async ({
  server,
  host,
  open,
}) => {
  const event = await planNight(host);
  const friend = await server.signIn();
  const { token } = await addCoHost(host, friend, event.id);
  const hosts = await open(gridOf(event), { as: host, on: LAPTOP });
  const friends = await open('/health', { as: friend, serviceWorkers: 'allow' });
  const accepted = { 'tallyho.coHosted': JSON.stringify([event.id]), [`tallyho.token.${event.id}`]: token };
  await friends.evaluate((items) => void Object.assign(localStorage, items), accepted);
  await friends.goto(gridOf(event));

  await goOffline(friends);
  await cell(hosts, 'Bravo', 1).click();
  await cell(hosts, 'Alpha', 1).click();
  await cell(friends, 'Alpha', 1).click();
  await cell(friends, 'Alpha', 1).click();
  await goOnline(friends);
  await expect(cell(friends, 'Bravo', 1)).toBeChecked();
  await expect(cell(hosts, 'Alpha', 1)).not.toBeChecked();
  await expect(shown(friends, 'Scorers disagree on 1 mark')).toBeVisible();

  await button(hosts, 'Scorers disagree on 1 mark').click();
  await expect(shown(hosts, `by ${friend.user.displayName}`)).toBeVisible();
  await expectAccessible(hosts);
  await button(hosts, 'Undo: Alpha · Round 1, question 1').click();
  await expect(cell(friends, 'Alpha', 1)).toBeChecked();
});

test('a connection that hangs blocks no mark, and full storage is reported', async ({ host, open }) => {
  const event = await planNight(host);
  const page = await open(gridOf(event), { as: host, serviceWorkers: 'block' });
  await expect(cell(page, 'Alpha', 1)).toBeVisible();
  let hangs = true;
  await page.route(/\/scores$|\/health$/, (route) => hangs || route.continue());
  await cell(page, 'Alpha', 1).click();
  await cell(page, 'Alpha', 2).click();
  await expect(shown(page, 'Offline · 2 pending changes')).toBeVisible();

  await page.evaluate(() => {
    for (let size = 2 ** 23; size >= 1; size /= 2) {
      try {
        localStorage.setItem(`filler.${size}`, 'x'.repeat(size));
      } catch {
        // The next, smaller piece may still fit.
      }
    }
  });
  await cell(page, 'Alpha', 3).click();
  await shown(page, 'Storage is full · 3 pending').click();
  await expectAccessible(page);
  hangs = false;
  await expect.poll(() => totals(host, event)).toEqual({ Alpha: 3, Bravo: 0 });
});

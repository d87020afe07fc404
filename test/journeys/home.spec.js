import { planNight, playNight } from '../../server/testing/nights.js';
import { LAPTOP, button, expect, expectAccessible, field, shown, test } from '../support/journey.js';

test('Home shows tonight, what is coming, the league and the last results', async ({ host, open }) => {
  const season = { seasonStart: '2000-01-01', seasonEnd: '2999-01-01', rankingRule: 'totalPoints' };
  const league = await host.post('/leagues', { name: 'Winter League', ...season });
  await playNight(host, { 'Corner Table': 41.5, 'Window Seat': 38 }, { title: 'Opening Night', leagueId: league.id });
  await planNight(host, { title: 'Film Special', status: 'scheduled' });
  const live = await planNight(host);

  const page = await open('/app/', { as: host, on: LAPTOP });
  await expect(shown(page, 'The Anchor · 2 teams · round 1 of 1')).toBeVisible();
  await expect(shown(page, 'Film Special')).toBeVisible();
  await expect(shown(page, /Corner Table leads? on 41.5/)).toBeVisible();
  await expect(shown(page, 'Window Seat')).toBeVisible();
  await expectAccessible(page);

  const ways = { Remote: `events/${live.id}/remote`, 'All events': 'events', 'All leagues': 'leagues' };
  for (const [name, path] of Object.entries(ways)) {
    await button(page, name).click();
    await expect(page).toHaveURL(`/app/${path}`);
    await button(page, 'Go back').click();
  }
  await button(page, 'Same again next week').click();
  await expect(page.getByRole('dialog').getByRole('textbox').first()).toHaveValue('Opening Night');
});

test('with no network, Home opens from a cold start and leads to the stored night', async ({ host, open }) => {
  const event = await planNight(host);
  const page = await open(`/app/events/${event.id}/scoring`, { as: host, serviceWorkers: 'allow' });
  await expect(shown(page, 'Alpha').first()).toBeVisible();
  await page.evaluate(() => navigator.serviceWorker.ready.then(() => null));

  await page.context().setOffline(true);
  await page.goto('/app/');
  await expect(shown(page, 'Thursday Quiz')).toBeVisible();
  await expect(shown(page, "Can't reach the server")).toBeVisible();
  await button(page, 'Score').click();
  await expect(shown(page, 'Alpha').first()).toBeVisible();
});

test('a co-host is invited from Settings, accepts on Home, and is revoked', async ({ server, host, open }) => {
  const event = await planNight(host);
  const friend = await server.signIn();
  const { email } = friend.user;

  const settings = await open('/app/settings', { as: host });
  await button(settings, 'Invite a co-host').click();
  await field(settings, "Co-host's e-mail").fill(host.user.email);
  await button(settings, 'Send invitation').click();
  await expect(shown(settings, 'That is your own address')).toBeVisible();
  await expectAccessible(settings);
  await field(settings, "Co-host's e-mail").fill(email);
  await button(settings, 'Send invitation').click();
  await expect(button(settings, `Revoke ${email}`)).toBeVisible();

  const [link] = server.mails.findLast((mail) => mail.to === email).text.match(/http\S+/);
  const phone = await open(link, { as: friend });
  await button(phone, 'Accept').click();
  await expect(button(phone, 'Remote')).toBeVisible();
  await expectAccessible(phone);

  await button(phone, 'Score').click();
  await expect(shown(phone, 'Alpha').first()).toBeVisible();
  const secondDevice = await open(`/app/events/${event.id}/scoring`, { as: await server.signIn(email) });
  await expect(shown(secondDevice, 'Alpha').first()).toBeVisible();

  await settings.reload();
  await expect(shown(settings, 'Accepted')).toBeVisible();
  await button(settings, `Revoke ${email}`).click();
  await button(settings, 'Revoke').click();
  await expect(button(settings, `Revoke ${email}`)).toHaveCount(0);
  await phone.goto('/app/');
  await expect(shown(phone, 'Create your first league or event')).toBeVisible();
  await expect(phone.getByText('Thursday Quiz')).toHaveCount(0);
});

import { readFile } from 'node:fs/promises';
import { strFromU8, unzipSync } from 'fflate';
import { apiCaller } from '../../server/testing/client.js';
import { planNight } from '../../server/testing/nights.js';
import { button, expect, expectAccessible, field, shown, test } from '../support/journey.js';
import { signInByCode, typeMailedCode } from '../support/signIn.js';

const row = (page, label) => page.getByRole('button').filter({ has: page.getByText(label, { exact: true }) });
const storedText = (page) => page.evaluate(() => JSON.stringify({ ...localStorage }));

async function expectNothingStored(page, { token, user }) {
  const traces = [token, user.id, user.email, 'Thursday Quiz', 'Alpha'];
  const found = () => storedText(page).then((text) => traces.filter((trace) => text.includes(trace)));
  await expect.poll(found).toEqual([]);
}

/** Settings, on a device that has stored a live night. */
async function settingsAfterANight(host, open) {
  await planNight(host);
  const page = await open('/app/', { as: host });
  await button(page, 'Score').click();
  await expect.poll(() => storedText(page)).toContain('Thursday Quiz');
  await button(page, 'Go back').click();
  await button(page, 'Settings').click();
  return page;
}

test('a host sets their name, defaults and password, and signs in with it', async ({ server, host, open }) => {
  const page = await open('/app/settings', { as: host });
  await button(page, 'Edit profile').click();
  await field(page, 'Your name').fill('Thursday Host');
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Thursday Host' })).toBeVisible();
  await expectAccessible(page);

  await row(page, 'Default points').click();
  await page.getByRole('radio', { name: 'Manual' }).click();
  await field(page, 'Default points per question').fill('2.3');
  await button(page, 'Save').click();
  await expect(shown(page, 'Use whole or half points')).toBeVisible();
  await field(page, 'Default points per question').fill('2,5');
  await button(page, 'Save').click();
  await expect(shown(page, '2.5 points per question')).toBeVisible();
  expect(await host.get('/me')).toMatchObject({ defaultScoringMode: 'manual', defaultPoints: 2.5 });

  await row(page, 'Set a password').click();
  await field(page, 'New password').fill('password1234');
  await button(page, 'E-mail me a code').click();
  await typeMailedCode(page, server, host.user.email);
  await button(page, 'Save').click();
  await expect(shown(page, 'That password is too common')).toBeVisible();
  await expectAccessible(page);
  await field(page, 'New password').fill('marmalade tram quartet');
  await button(page, 'Save').click();
  await expect(shown(page, 'Password saved')).toBeVisible();
  expect((await host.send('GET', '/me')).status, 'The token from before the change').toBe(401);
  const renewed = apiCaller(host.url, await page.evaluate(() => localStorage.getItem('tallyho.token')));
  expect(await renewed.get('/me')).toMatchObject({ hasPassword: true });
  const elsewhere = await server.signIn(host.user.email);

  await row(page, 'Sign out everywhere').click();
  await button(page, 'Sign out everywhere').click();
  await page.getByRole('tab', { name: 'Password' }).click();
  for (const device of [renewed, elsewhere]) expect((await device.send('GET', '/me')).status).toBe(401);
  await field(page, 'E-mail').fill(host.user.email);
  await field(page, 'Password').fill('marmalade tram quartet');
  await button(page, 'Sign in').click();
  await expect(button(page, 'New event')).toBeVisible();
});

test('signing out leaves no record on the device for the next person', async ({ server, host, open }) => {
  const page = await settingsAfterANight(host, open);
  const secondWindow = await page.context().newPage();
  await secondWindow.goto('/app/teams');
  await expect(shown(secondWindow, 'Alpha')).toBeVisible();

  await row(page, 'Sign out').click();
  await button(page, 'Sign out').click();
  await expect(button(secondWindow, 'Get a code')).toBeVisible();
  await expectNothingStored(page, host);
  expect((await host.send('GET', '/me')).status).toBe(401);

  await signInByCode(page, server, (await server.signIn()).user.email);
  await expect(shown(page, 'Create your first league or event')).toBeVisible();
  await expect(page.getByText('Thursday Quiz')).toHaveCount(0);
});

test('a host downloads their data, then deletes the account', async ({ server, host, open }) => {
  const page = await settingsAfterANight(host, open);
  const [download] = await Promise.all([page.waitForEvent('download'), row(page, 'Download my data').click()]);
  const files = unzipSync(await readFile(await download.path()));
  expect(JSON.parse(strFromU8(files['events.json']))).toMatchObject([{ title: 'Thursday Quiz' }]);

  await row(page, 'Delete account').click();
  await expect(page.getByRole('dialog')).toContainText(/1 event, with every score.*2 teams.*3 questions/);
  await field(page, '8-digit code').fill('00000000');
  await button(page, 'Delete for ever').click();
  await expect(shown(page, 'That code is wrong or has expired')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'E-mail me a code').click();
  await typeMailedCode(page, server, host.user.email);
  await button(page, 'Delete for ever').click();

  await expect(shown(page, 'Your account has been deleted')).toBeVisible();
  await expect(button(page, 'Get a code')).toBeVisible();
  await expectNothingStored(page, host);
  const again = await server.signIn(host.user.email);
  expect((await again.get('/events')).total).toBe(0);
});

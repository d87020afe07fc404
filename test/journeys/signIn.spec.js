import { codeSentTo, newEmail } from '../../server/testing/client.js';
import { LAPTOP, button, expect, expectAccessible, field, shown, test } from '../support/journey.js';
import { signInByCode } from '../support/signIn.js';

test('acceptance 1: a new account opens on the empty prompt, with no sample records', async ({ server, open }) => {
  const page = await open('/');
  const email = newEmail();
  await signInByCode(page, server, email);

  await expect(shown(page, 'Create your first league or event')).toBeVisible();
  for (const tile of ['New event', 'New league', 'Questions']) await expect(button(page, tile)).toBeVisible();
  await expectAccessible(page);
  const host = await server.signIn(email);
  for (const list of ['/events', '/leagues', '/teams', '/questions']) expect((await host.get(list)).total).toBe(0);

  await page.reload();
  await expect(shown(page, 'Create your first league or event')).toBeVisible();
});

test('a refusal or an unreachable server is shown, and the e-mail address is kept', async ({ server, open }) => {
  const page = await open('/app/', { on: LAPTOP });
  await field(page, 'E-mail').fill('host@pub');
  await page.keyboard.press('Enter');
  await expect(shown(page, 'Enter an e-mail address such as')).toBeVisible();

  const email = newEmail();
  await field(page, 'E-mail').fill(email);
  await page.context().setOffline(true);
  await button(page, 'Get a code').click();
  await expect(shown(page, "Can't reach the server")).toBeVisible();
  await expect(field(page, 'E-mail')).toHaveValue(email);
  await page.context().setOffline(false);

  await page.getByRole('tab', { name: 'Password' }).click();
  await field(page, 'Password').fill('a wrong guess');
  await expect(field(page, 'Password')).toHaveAttribute('type', 'password');
  await page.keyboard.press('Enter');
  await expect(shown(page, 'That e-mail address and password do not match')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('tab', { name: 'E-mailed code' }).click();
  await button(page, 'Get a code').click();
  await expect(field(page, '8-digit code')).toBeFocused();
  await page.keyboard.type('1234\n');
  await expect(shown(page, 'That code is wrong or has expired')).toBeVisible();
  await expect(field(page, 'E-mail')).toHaveValue(email);

  await button(page, 'Send a new code').click();
  await expect(shown(page, 'A new code is on its way')).toBeVisible();
  await field(page, '8-digit code').fill(codeSentTo(server.mails, email));
  await page.keyboard.press('Enter');
  await expect(button(page, 'New event')).toBeVisible();
});

test('a link opened while signed out is followed after signing in', async ({ server, host, open }) => {
  await host.post('/teams', { name: 'Corner Table' });
  const page = await open('/app/teams');
  await signInByCode(page, server, host.user.email);
  await expect(shown(page, 'Corner Table')).toBeVisible();
  await expect(page).toHaveURL('/app/teams');

  await host.post('/auth/logout-everywhere');
  await page.reload();
  await expect(shown(page, 'You were signed out')).toBeVisible();
  await button(page, 'Use this screen as the display').click();
  await expect(page).toHaveURL('/app/tv');
});

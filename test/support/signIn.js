import { codeSentTo } from '../../server/testing/client.js';
import { button, expect, field, shown } from './journey.js';

/** Goes through the Sign-in screen with the code that the server mails. */
export async function signInByCode(page, server, email) {
  await field(page, 'E-mail').fill(email);
  await button(page, 'Get a code').click();
  await typeMailedCode(page, server, email);
  await button(page, 'Sign in').click();
}

export async function typeMailedCode(page, server, email) {
  await expect(shown(page, `We sent a code to ${email}`)).toBeVisible();
  await field(page, '8-digit code').fill(codeSentTo(server.mails, email));
}

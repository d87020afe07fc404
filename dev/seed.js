import { hashPassword } from '../server/accounts/passwords.js';
import { startServer } from '../server/start.js';
import { signIn } from '../server/testing/client.js';
import { CO_HOST, ORGANIZER } from './logins.js';
import { playSampleSeason } from './sampleSeason.js';

/** Creates the test logins and their season through the API of a short-lived server, unless they are there. */
export async function seedOnce(settings) {
  const mails = [];
  const mailer = { send: async (mail) => void mails.push(mail) };
  const { app, db } = await startServer({ ...settings, mailer, host: '127.0.0.1', port: 0 });
  const server = { url: app.listeningOrigin, mails };

  // The password is set last, so an organizer without one is left over from a start that was cut short.
  const organizer = await db.selectFrom('users').selectAll().where('email', '=', ORGANIZER.email).executeTakeFirst();
  if (!organizer?.passwordHash) {
    await db.deleteFrom('users').where('email', '=', ORGANIZER.email).execute();
    await signIn(server, CO_HOST.email);
    await playSampleSeason(await signIn(server, ORGANIZER.email), CO_HOST.email);
    for (const { email, password, displayName } of [CO_HOST, ORGANIZER]) {
      const passwordHash = await hashPassword(password);
      await db.updateTable('users').set({ displayName, passwordHash }).where('email', '=', email).execute();
    }
  }
  await app.close();
}

import { finished } from 'node:stream/promises';
import { SCORING_MODES } from '@tallyho/rules/events';
import { MINUTE } from '@tallyho/rules/time';
import { z } from 'zod';
import { text } from '../core/shapes.js';
import { countHoldings, deleteAccount } from './deleteAccount.js';
import { exportAccount } from './exportAccount.js';
import { proof, sendConfirmationCode } from './proof.js';
import { setPassword } from './setPassword.js';
import { getUser, updateProfile } from './users.js';

const config = { access: 'account' };
const profile = z
  .object({
    displayName: text,
    defaultScoringMode: z.enum(SCORING_MODES),
    defaultPoints: z.number(),
  })
  .partial();

/** Resolves when the response has ended or been dropped. Awaiting the reply itself would miss a drop. */
async function sendZip(reply, zip) {
  reply.raw.setTimeout(MINUTE, () => reply.raw.destroy());
  reply.type('application/zip').header('content-disposition', 'attachment; filename="tallyho.zip"').send(zip);
  await finished(reply.raw).catch(() => {});
}

export default async function accountRoutes(app, deps) {
  const { db } = deps;

  app.get('/me', { config, schema: { summary: 'Read the account' } }, ({ caller }) => getUser(db, caller.userId));

  app.patch(
    '/me',
    { config, schema: { summary: 'Change the name, or the defaults for new events', body: profile } },
    ({ caller, body }) => updateProfile(db, caller.userId, body),
  );

  app.post(
    '/me/code',
    { config, schema: { summary: 'E-mail a code for setting the password or deleting the account' } },
    async ({ caller }, reply) => {
      await sendConfirmationCode(deps, caller.userId);
      return reply.code(204).send();
    },
  );

  app.put(
    '/me/password',
    {
      config,
      schema: { summary: 'Set the password, ending other sign-ins', body: z.object({ newPassword: text, ...proof }) },
    },
    ({ caller, body }) => setPassword(deps, caller, body),
  );

  app.get(
    '/me/export',
    { config, exposeHeadRoute: false, schema: { summary: 'Download all that the account owns, as a zip' } },
    ({ caller }, reply) => exportAccount(deps, caller.userId, (zip) => sendZip(reply, zip)),
  );

  app.get('/me/holdings', { config, schema: { summary: 'Count what the account owns' } }, ({ caller }) =>
    countHoldings(db, caller.userId),
  );

  app.delete(
    '/me',
    { config, schema: { summary: 'Delete the account and all that it owns', body: z.object(proof) } },
    async ({ caller, body }, reply) => {
      await deleteAccount(deps, caller.userId, body);
      return reply.code(204).send();
    },
  );
}

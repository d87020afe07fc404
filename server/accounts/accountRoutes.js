import { finished } from 'node:stream/promises';
import { SCORING_MODES } from '@tallyho/rules/events';
import { MINUTE } from '@tallyho/rules/time';
import { z } from 'zod';
import { forAccount, noContent } from '../core/routeOptions.js';
import { text } from '../core/shapes.js';
import { countHoldings, deleteAccount } from './deleteAccount.js';
import { exportAccount } from './exportAccount.js';
import { proof, sendConfirmationCode } from './proof.js';
import { setPassword } from './setPassword.js';
import { getUser, updateProfile } from './users.js';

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

  app.get('/me', forAccount('Read the account'), ({ caller }) => getUser(db, caller.userId));

  app.patch(
    '/me',
    forAccount('Change the name, or the defaults for new events', { body: profile }),
    ({ caller, body }) => updateProfile(db, caller.userId, body),
  );

  app.post(
    '/me/code',
    forAccount('E-mail a code for setting the password or deleting the account'),
    noContent(({ caller }) => sendConfirmationCode(deps, caller.userId)),
  );

  app.put(
    '/me/password',
    forAccount('Set the password, ending other sign-ins', {
      body: z.object({ newPassword: text, renewToken: z.boolean().optional(), ...proof }),
    }),
    ({ caller, body }) => setPassword(deps, caller, body),
  );

  app.get(
    '/me/export',
    { ...forAccount('Download all that the account owns, as a zip'), exposeHeadRoute: false },
    ({ caller }, reply) => exportAccount(deps, caller.userId, (zip) => sendZip(reply, zip)),
  );

  app.get('/me/holdings', forAccount('Count what the account owns'), ({ caller }) => countHoldings(db, caller.userId));

  app.delete(
    '/me',
    forAccount('Delete the account and all that it owns', { body: z.object(proof) }),
    noContent(({ caller, body }) => deleteAccount(deps, caller.userId, body)),
  );
}

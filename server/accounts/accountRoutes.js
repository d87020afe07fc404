import { z } from 'zod';
import { text } from '../core/shapes.js';
import { countHoldings, deleteAccount } from './deleteAccount.js';
import { proof, sendConfirmationCode } from './proof.js';
import { getUser, updateProfile } from './users.js';

const config = { access: 'account' };
const profile = z
  .object({ displayName: text, defaultScoringMode: z.enum(['checkbox', 'manual']), defaultPoints: z.number() })
  .partial();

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

import { z } from 'zod';
import { unauthorized } from '../core/errors.js';
import { text } from '../core/shapes.js';
import { redeemCode, sendCode } from './codes.js';
import { startSignIn } from './tokens.js';
import { findOrCreateUser } from './users.js';

const email = z.string().trim().toLowerCase().max(254).pipe(z.email());
const config = { access: 'public', limitByAddress: true };

export default async function signInRoutes(app, deps) {
  app.post(
    '/auth/code',
    { config, schema: { summary: 'E-mail a sign-in code', body: z.object({ email }) } },
    async ({ body }, reply) => {
      await sendCode(deps, body.email);
      return reply.code(204).send();
    },
  );

  app.post(
    '/auth/login',
    { config, schema: { summary: 'Sign in', body: z.object({ email, code: text }) } },
    async ({ body }) => {
      if (!(await redeemCode(deps, body.email, body.code))) throw unauthorized('That code is wrong or has expired');
      const user = await findOrCreateUser(deps.db, body.email);
      return { token: await startSignIn(deps, user.id), user };
    },
  );
}

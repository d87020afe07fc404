import { normalizeIP } from '@fastify/rate-limit';
import { z } from 'zod';
import { tokenOf } from '../core/access.js';
import { text } from '../core/shapes.js';
import { proof } from './proof.js';
import { readEmail } from './readEmail.js';
import { sendSignInCode, signIn } from './signIn.js';
import { keepSweeping } from './sweep.js';
import { endReplacedSignIn, signOut } from './tokens.js';

const signedOut = { access: 'public', limitByAddress: true };
const signedIn = { access: 'account' };

// An IPv6 network counts as one address, since whoever has one has them all.
const visitorOf = ({ body, ip }) => ({ email: readEmail(body.email), ip: normalizeIP(ip) });

export default async function signInRoutes(app, deps) {
  app.addHook('onClose', keepSweeping(deps));

  app.post(
    '/auth/code',
    { config: signedOut, schema: { summary: 'E-mail a sign-in code', body: z.object({ email: text }) } },
    async (request, reply) => {
      await sendSignInCode(deps, visitorOf(request));
      return reply.code(204).send();
    },
  );

  app.post(
    '/auth/login',
    {
      config: signedOut,
      schema: { summary: 'Sign in with a code or a password', body: z.object({ email: text, ...proof }) },
    },
    async (request) => {
      const { token, user } = await signIn(deps, visitorOf(request), request.body);
      await endReplacedSignIn(deps, user.id, tokenOf(request));
      return { token, user };
    },
  );

  app.post('/auth/logout', { config: signedIn, schema: { summary: 'End this sign-in' } }, async ({ caller }, reply) => {
    await signOut(deps, caller);
    return reply.code(204).send();
  });

  app.post(
    '/auth/logout-everywhere',
    { config: signedIn, schema: { summary: 'End every sign-in of the account' } },
    async ({ caller }, reply) => {
      await signOut(deps, caller, { everywhere: true });
      return reply.code(204).send();
    },
  );
}

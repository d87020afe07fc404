import { z } from 'zod';
import { text } from '../core/shapes.js';
import { proof } from './proof.js';
import { readEmail } from './readEmail.js';
import { sendSignInCode, signIn } from './signIn.js';
import { keepSweeping } from './sweep.js';
import { signOut } from './tokens.js';

const signedOut = { access: 'public', limitByAddress: true };
const signedIn = { access: 'account' };

const visitorOf = ({ body, ip }) => ({ email: readEmail(body.email), ip });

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
    async (request) => signIn(deps, visitorOf(request), request.body),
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

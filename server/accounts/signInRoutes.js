import { normalizeIP } from '@fastify/rate-limit';
import { MINUTE } from '@tallyho/rules/time';
import { z } from 'zod';
import { tokenOf } from '../core/access.js';
import { repeatChore } from '../core/chores.js';
import { forAccount, forAnyoneSparingly, noContent } from '../core/routeOptions.js';
import { text } from '../core/shapes.js';
import { proof } from './proof.js';
import { readEmail } from './readEmail.js';
import { sendSignInCode, signIn } from './signIn.js';
import { sweep } from './sweep.js';
import { endReplacedSignIn, signOut } from './tokens.js';

// An IPv6 network counts as one address, since whoever has one has them all.
const visitorOf = ({ body, ip }) => ({ email: readEmail(body.email), ip: normalizeIP(ip) });

export default async function signInRoutes(app, deps) {
  repeatChore(app, deps, sweep, 10 * MINUTE);

  app.post(
    '/auth/code',
    forAnyoneSparingly('E-mail a sign-in code', { body: z.object({ email: text }) }),
    noContent((request) => sendSignInCode(deps, visitorOf(request))),
  );

  app.post(
    '/auth/login',
    forAnyoneSparingly('Sign in with a code or a password', { body: z.object({ email: text, ...proof }) }),
    async (request) => {
      const { token, user } = await signIn(deps, visitorOf(request), request.body);
      await endReplacedSignIn(deps, user.id, tokenOf(request));
      return { token, user };
    },
  );

  app.post(
    '/auth/logout',
    forAccount('End this sign-in'),
    noContent(({ caller }) => signOut(deps, caller)),
  );

  app.post(
    '/auth/logout-everywhere',
    forAccount('End every sign-in of the account'),
    noContent(({ caller }) => signOut(deps, caller, { everywhere: true })),
  );
}

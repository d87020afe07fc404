import { randomInt, randomUUID } from 'node:crypto';
import { CODE, emailProblems, plainCode, profileProblems } from '@tallyho/rules/accounts';
import { AI_UNAVAILABLE } from '@tallyho/rules/ai';
import { emailKey } from '@tallyho/rules/text';
import { refuseProblems, unauthorized, unavailable } from '../../server/core/errors.js';
import { asList } from '../../server/core/records.js';
import { now } from './records.js';

const newAccount = (email) => ({
  user: {
    id: randomUUID(),
    email,
    displayName: email.split('@')[0],
    defaultScoringMode: 'checkbox',
    defaultPoints: 1,
    hasPassword: false,
    createdAt: now(),
  },
  ...Object.fromEntries(['league', 'team', 'question', 'event', 'round'].map((kind) => [kind, new Map()])),
});

export const signInRoutes = {
  'GET /health': () => ({ status: 'ok' }),

  'POST /auth/code'({ store, body }) {
    refuseProblems(emailProblems(body));
    const code = String(randomInt(10 ** CODE.digits)).padStart(CODE.digits, '0');
    store.codes.set(emailKey(body.email), code);
    store.mails.push({ to: emailKey(body.email), text: `Your code is ${code}` });
  },

  'POST /auth/login'({ store: { accounts, codes, tokens }, body }) {
    const email = emailKey(body.email);
    if (body.password) throw unauthorized('That e-mail address and password do not match');
    if (codes.get(email) !== plainCode(body.code)) throw unauthorized('That code is wrong or has expired');
    codes.delete(email);
    if (!accounts.has(email)) accounts.set(email, newAccount(email));
    const token = randomUUID();
    tokens.set(token, accounts.get(email));
    return { token, user: accounts.get(email).user };
  },
};

const none = () => asList([]);

function refuseAi() {
  throw unavailable(AI_UNAVAILABLE);
}

export const accountRoutes = {
  'POST /auth/logout': ({ store, token }) => void store.tokens.delete(token),
  'GET /me': ({ account }) => account.user,

  'PATCH /me'({ account, body }) {
    refuseProblems(profileProblems(body));
    return Object.assign(account.user, body);
  },

  'GET /invitations': none,
  'GET /invitations/sent': none,
  'GET /events/:event/invitations': none,
  'GET /imports': none,
  'POST /ai/generate': refuseAi,
  'POST /ai/verify': refuseAi,
};

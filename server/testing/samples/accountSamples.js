import { codeSentTo, newEmail } from '../client.js';
import { PASSWORD } from '../fullAccount.js';

const invite = ({ host, friend, draft }) => host.post(`/events/${draft.id}/invitations`, { email: friend.user.email });
const asInvited = async (account) => ({ at: [(await invite(account)).id], caller: account.friend });

async function mailedCode({ visitor, mails, host }) {
  const { email } = host.user;
  await visitor.post('/auth/code', { email });
  return { email, code: codeSentTo(mails, email) };
}

export const ACCOUNT_SAMPLES = {
  'GET /events/:id/invitations': ({ live }) => ({ at: [live.id] }),
  'POST /events/:id/invitations': ({ draft }) => ({ at: [draft.id], body: { email: newEmail() } }),
  'DELETE /events/:id/invitations/:invitationId': async (account) => ({
    at: [account.draft.id, (await invite(account)).id],
  }),
  'GET /invitations': () => ({}),
  'GET /invitations/sent': () => ({}),
  'POST /invitations/:id/accept': asInvited,
  'DELETE /invitations/:id': asInvited,

  'POST /auth/code': ({ visitor }) => ({ body: { email: newEmail() }, caller: visitor }),
  'POST /auth/login': async (account) => ({ body: await mailedCode(account), caller: account.visitor }),
  'POST /auth/logout': () => ({}),
  'POST /auth/logout-everywhere': () => ({}),
  'GET /me': () => ({}),
  'PATCH /me': () => ({ body: { displayName: 'Quizmaster' } }),
  'POST /me/code': () => ({}),
  'PUT /me/password': async (account) => ({ body: { newPassword: PASSWORD, code: (await mailedCode(account)).code } }),
  'GET /me/holdings': () => ({}),
  'GET /me/export': () => ({}),
  'DELETE /me': async (account) => ({ body: { code: (await mailedCode(account)).code }, final: true }),
};

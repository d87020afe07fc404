import { newPasswordProblems } from '@tallyho/rules/accounts';
import { SECOND } from '@tallyho/rules/time';
import { refuseProblems } from '../core/errors.js';
import { threadFor } from '../core/threads.js';
import { hashPassword } from './passwords.js';
import { requireProof } from './proof.js';
import { announceEndedTokens, newToken } from './tokens.js';
import { getUser } from './users.js';

const guesser = threadFor(new URL('guesserThread.js', import.meta.url), 15 * SECOND);

async function refuseGuessable(password, { email, displayName }) {
  if (!(await guesser.run({ password, ownWords: [email, displayName] }))) return;
  refuseProblems({ newPassword: 'That password is too common or easy to guess. Try a few unrelated words.' });
}

/**
 * Ends the account's other sign-ins, and gives the user. With `renewToken` it also gives a `token` that replaces the
 * caller's, in case that is the one which was stolen.
 */
export async function setPassword(deps, { userId, signInId }, { newPassword, renewToken, ...proof }) {
  // Judged before the proof, so that a poor password does not use up the code.
  refuseProblems(newPasswordProblems({ newPassword }));
  await refuseGuessable(newPassword, await getUser(deps.db, userId));
  await requireProof(deps, userId, proof);
  const passwordHash = await hashPassword(newPassword);
  const { token, tokenHash } = renewToken ? newToken() : {};
  const user = await deps.db.transaction().execute(async (db) => {
    await db.updateTable('users').set({ passwordHash }).where('id', '=', userId).execute();
    await db.deleteFrom('signIns').where('userId', '=', userId).where('id', '<>', signInId).execute();
    if (token) await db.updateTable('signIns').set({ tokenHash }).where('id', '=', signInId).execute();
    return getUser(db, userId);
  });
  announceEndedTokens(deps, userId);
  return { ...user, token };
}

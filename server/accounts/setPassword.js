import { newPasswordProblems } from '@tallyho/rules/accounts';
import { SECOND } from '@tallyho/rules/time';
import { refuseProblems } from '../core/errors.js';
import { threadFor } from '../core/threads.js';
import { hashPassword } from './passwords.js';
import { requireProof } from './proof.js';
import { announceEndedTokens } from './tokens.js';
import { getUser } from './users.js';

const guesser = threadFor(new URL('guesserThread.js', import.meta.url), 15 * SECOND);

async function refuseGuessable(password, { email, displayName }) {
  if (!(await guesser.run({ password, ownWords: [email, displayName] }))) return;
  refuseProblems({ newPassword: 'That password is too common or easy to guess. Try a few unrelated words.' });
}

/** Ends the account's other sign-ins. The new password is judged first, so that a poor one does not use up the code. */
export async function setPassword(deps, { userId, signInId }, { newPassword, ...proof }) {
  refuseProblems(newPasswordProblems({ newPassword }));
  await refuseGuessable(newPassword, await getUser(deps.db, userId));
  await requireProof(deps, userId, proof);
  const passwordHash = await hashPassword(newPassword);
  await deps.db.transaction().execute(async (db) => {
    await db.updateTable('users').set({ passwordHash }).where('id', '=', userId).execute();
    await db.deleteFrom('signIns').where('userId', '=', userId).where('id', '<>', signInId).execute();
  });
  announceEndedTokens(deps, userId);
  return getUser(deps.db, userId);
}

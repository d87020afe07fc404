import { newPasswordProblems } from '@tallyho/rules/accounts';
import { refuseProblems } from '../core/errors.js';
import { hashPassword } from './passwords.js';
import { requireProof } from './proof.js';
import { announceEndedTokens } from './tokens.js';
import { getUser } from './users.js';

// On zxcvbn's scale, over a hundred million guesses. Its 49,000 common passwords and their usual disguises fall short.
const LEAST_SCORE = 3;

async function loadEstimator() {
  const { ZxcvbnFactory } = await import('@zxcvbn-ts/core');
  const { dictionary, adjacencyGraphs } = await import('@zxcvbn-ts/language-common');
  // Unbounded, a long password full of symbols would hold up every live room.
  return new ZxcvbnFactory({ dictionary, graphs: adjacencyGraphs, maxLength: 48, l33tMaxSubstitutions: 10 });
}

let loading;

async function refuseGuessable(newPassword, { email, displayName }) {
  const estimator = await (loading ??= loadEstimator());
  if (estimator.check(newPassword, ['tallyho', 'pubquiz', email, displayName]).score >= LEAST_SCORE) return;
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

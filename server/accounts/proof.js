// A phone left on the bar is signed in, so setting a password and deleting the account ask for more than the token.
import { proofProblems } from '@tallyho/rules/accounts';
import { refuseProblems } from '../core/errors.js';
import { text } from '../core/shapes.js';
import { limitCodes, limitWrongPasswords } from './attempts.js';
import { WRONG_CODE, redeemCode, sendCode } from './codes.js';
import { passwordMatches } from './passwords.js';
import { getUser } from './users.js';

/** Spread into a body. */
export const proof = { code: text.optional(), password: text.optional() };

export async function sendConfirmationCode(deps, userId) {
  const { email } = await getUser(deps.db, userId);
  await limitCodes(deps, { userId }, () => sendCode(deps, email, 'confirm'));
}

/** A wrong proof is a problem with its field, not a 401: the sign-in itself still stands. */
export async function requireProof(deps, userId, { code, password }) {
  refuseProblems(proofProblems({ code, password }));
  const { email, passwordHash } = await getUser(deps.db, userId, ['email', 'passwordHash']);
  if (password) {
    const isRight = await limitWrongPasswords(deps, { userId }, () => passwordMatches(password, passwordHash));
    if (!isRight) refuseProblems({ password: 'That password is wrong' });
  } else if (!(await redeemCode(deps, email, code, ['confirm', 'signIn']))) {
    refuseProblems({ code: WRONG_CODE });
  }
}

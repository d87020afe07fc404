import { proofProblems } from '@tallyho/rules/accounts';
import { refuseProblems, unauthorized } from '../core/errors.js';
import { limitCodes, limitWrongPasswords } from './attempts.js';
import { WRONG_CODE, redeemCode, sendCode } from './codes.js';
import { passwordMatches } from './passwords.js';
import { startSignIn } from './tokens.js';
import { findOrCreateUser, getUser } from './users.js';

const WRONG_PASSWORD = 'That e-mail address and password do not match';

export const sendSignInCode = (deps, visitor) =>
  limitCodes(deps, visitor, () => sendCode(deps, visitor.email, 'signIn'));

async function signInByCode(deps, { email }, code) {
  if (!(await redeemCode(deps, email, code, ['signIn']))) throw unauthorized(WRONG_CODE);
  const user = await findOrCreateUser(deps.db, email);
  return { token: await startSignIn(deps, user.id), user };
}

async function signInByPassword(deps, visitor, password) {
  const account = (db) => db.selectFrom('users').select(['id', 'passwordHash']).where('email', '=', visitor.email);
  const checked = await account(deps.db).executeTakeFirst();
  const isRight = await limitWrongPasswords(deps, visitor, () => passwordMatches(password, checked?.passwordHash));
  if (!isRight) throw unauthorized(WRONG_PASSWORD);

  // Checking takes a while. A password that was changed meanwhile must not start a sign-in that outlives the change.
  return deps.db.transaction().execute(async (db) => {
    const current = await account(db).forShare().executeTakeFirst();
    if (current?.passwordHash !== checked.passwordHash) throw unauthorized(WRONG_PASSWORD);
    return { token: await startSignIn({ ...deps, db }, current.id), user: await getUser(db, current.id) };
  });
}

/** `visitor` is `{email, ip}`. The first right code creates the account. */
export function signIn(deps, visitor, { code, password }) {
  refuseProblems(proofProblems({ code, password }));
  return password ? signInByPassword(deps, visitor, password) : signInByCode(deps, visitor, code);
}

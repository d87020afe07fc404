import { randomInt } from 'node:crypto';
import { CODE, plainCode } from '@tallyho/rules/accounts';
import { MINUTE } from '@tallyho/rules/time';
import { sql } from 'kysely';

export const WRONG_CODE = 'That code is wrong or has expired';

const ADVICE = {
  signIn: 'It signs you in. If you did not ask for it, ignore this e-mail.',
  confirm:
    'It lets you set a password or delete your account. If you did not ask for it, open Settings in Tallyho and choose "Sign out everywhere".',
};

/** Stored only once it is sent, so a mail that fails leaves the last code standing and grants no new tries. */
export async function sendCode({ db, mailer, clock, sign }, email, purpose) {
  const code = String(randomInt(10 ** CODE.digits)).padStart(CODE.digits, '0');
  await mailer.send({
    to: email,
    subject: 'Your Tallyho code',
    text: `Your Tallyho code is ${code}\n\nIt works once, for ${CODE.minutes} minutes.\n${ADVICE[purpose]}`,
  });
  const expiresAt = new Date(clock().getTime() + CODE.minutes * MINUTE);
  const fresh = { codeHash: sign('code', email, code), tries: 0, expiresAt };
  await db
    .insertInto('signInCodes')
    .values({ email, purpose, ...fresh })
    .onConflict((conflict) => conflict.columns(['email', 'purpose']).doUpdateSet(fresh))
    .execute();
}

/** Whether the code is right for one of the purposes. A right one is used up. */
export async function redeemCode({ db, clock, sign }, email, code, purposes) {
  const tried = await db
    .updateTable('signInCodes')
    .set({ tries: sql`tries + 1` })
    .where('email', '=', email)
    .where('purpose', 'in', purposes)
    .where('tries', '<', CODE.tries)
    .where('expiresAt', '>', clock())
    .returning('codeHash')
    .execute();
  const codeHash = sign('code', email, plainCode(code));
  if (!tried.some((row) => row.codeHash === codeHash)) return false;
  const { numDeletedRows } = await db
    .deleteFrom('signInCodes')
    .where('email', '=', email)
    .where('codeHash', '=', codeHash)
    .executeTakeFirst();
  return numDeletedRows > 0;
}

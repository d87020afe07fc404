import { randomInt } from 'node:crypto';
import { MINUTE } from '@tallyho/rules/time';
import { sql } from 'kysely';

const CODE_MINUTES = 10;
const MAX_TRIES = 5;

export async function sendCode({ db, mailer, clock, sign }, email) {
  const code = String(randomInt(10 ** 8)).padStart(8, '0');
  const expiresAt = new Date(clock().getTime() + CODE_MINUTES * MINUTE);
  const fresh = { codeHash: sign('code', email, code), tries: 0, expiresAt };
  await db
    .insertInto('signInCodes')
    .values({ email, ...fresh })
    .onConflict((conflict) => conflict.column('email').doUpdateSet(fresh))
    .execute();
  await mailer.send({
    to: email,
    subject: 'Your Tallyho code',
    text: `Your Tallyho code is ${code}\n\nIt works once, for ${CODE_MINUTES} minutes. If you did not ask for it, ignore this e-mail.`,
  });
}

/** Whether the code is right. A right one is used up. */
export async function redeemCode({ db, clock, sign }, email, code) {
  const tried = await db
    .updateTable('signInCodes')
    .set({ tries: sql`tries + 1` })
    .where('email', '=', email)
    .where('tries', '<', MAX_TRIES)
    .where('expiresAt', '>', clock())
    .returning('email')
    .executeTakeFirst();
  if (!tried) return false;
  const used = await db
    .deleteFrom('signInCodes')
    .where('email', '=', email)
    .where('codeHash', '=', sign('code', email, code))
    .returning('email')
    .executeTakeFirst();
  return Boolean(used);
}

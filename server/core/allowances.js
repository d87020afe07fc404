/**
 * Allowance: `{key, userId?, limit, windowMs, message}`, where `key` is a list such as `['codes', email]`. With a
 * `userId` it is that account's own, and goes when the account does.
 *
 * They are counted in PostgreSQL, so they hold across processes and under parallel requests.
 */
import { sql } from 'kysely';
import { tooOften } from './errors.js';

const storedKey = (sign, { key, userId }) => sign('allowance', userId, ...key);

/** Uses one of an allowance, or refuses with 429 when none is left. */
export async function spend({ db, clock, sign }, allowance) {
  const { userId, limit, windowMs, message } = allowance;
  const now = clock();
  const lapsed = sql`allowances.resets_at <= ${now}`;
  const spent = await db
    .insertInto('allowances')
    .values({ key: storedKey(sign, allowance), userId, used: 1, resetsAt: new Date(now.getTime() + windowMs) })
    .onConflict((conflict) =>
      conflict
        .column('key')
        .doUpdateSet({
          used: sql`case when ${lapsed} then 1 else allowances.used + 1 end`,
          resetsAt: sql`case when ${lapsed} then excluded.resets_at else allowances.resets_at end`,
        })
        .where(sql`${lapsed} or allowances.used < ${limit}`),
    )
    .returning('used')
    .executeTakeFirst();
  if (!spent) throw tooOften(message);
}

/** For limits on failures: spend before trying, so that parallel tries count, and refund a success. */
export async function refund({ db, sign }, allowance) {
  await db
    .updateTable('allowances')
    .set({ used: sql`greatest(used - 1, 0)` })
    .where('key', '=', storedKey(sign, allowance))
    .execute();
}

/** Spends from each allowance and does the work. They are given back if it throws, or its result is `free`. */
export async function withAllowances(deps, allowances, work, free = () => false) {
  const spent = [];
  const giveBack = () => Promise.all(spent.map((allowance) => refund(deps, allowance)));
  let result;
  try {
    for (const allowance of allowances) {
      await spend(deps, allowance);
      spent.push(allowance);
    }
    result = await work();
  } catch (error) {
    await giveBack();
    throw error;
  }
  if (free(result)) await giveBack();
  return result;
}

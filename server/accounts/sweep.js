import { MINUTE } from '@tallyho/rules/time';
import { TOKEN_LIFETIME, announceEndedTokens } from './tokens.js';

/** Removes codes, allowances and sign-ins that have lapsed. None of them works any more, swept or not. */
export async function sweep(deps) {
  const { db, clock } = deps;
  await db.deleteFrom('signInCodes').where('expiresAt', '<=', clock()).execute();
  await db.deleteFrom('allowances').where('resetsAt', '<=', clock()).execute();
  const lapsed = db.deleteFrom('signIns').where('lastUsedAt', '<', new Date(clock() - TOKEN_LIFETIME));
  for (const { userId } of await lapsed.returning('userId').execute()) announceEndedTokens(deps, userId);
}

/** Gives the function that stops it. */
export function keepSweeping(deps) {
  const report = (error) => deps.log.warn({ code: error.code }, 'Lapsed codes and sign-ins could not be swept');
  const timer = setInterval(() => sweep(deps).catch(report), 10 * MINUTE).unref();
  return async () => clearInterval(timer);
}

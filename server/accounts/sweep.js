import { TOKEN_LIFETIME, announceEndedTokens } from './tokens.js';

/** Removes codes, allowances and sign-ins that have lapsed. None of them works any more, swept or not. */
export async function sweep(deps) {
  const { db, clock } = deps;
  await db.deleteFrom('signInCodes').where('expiresAt', '<=', clock()).execute();
  await db.deleteFrom('allowances').where('resetsAt', '<=', clock()).execute();
  const lapsed = db.deleteFrom('signIns').where('lastUsedAt', '<', new Date(clock() - TOKEN_LIFETIME));
  for (const { userId } of await lapsed.returning('userId').execute()) announceEndedTokens(deps, userId);
}

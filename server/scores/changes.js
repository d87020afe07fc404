/**
 * Changes: `{from, revision, whole?, entries, held, clashes}`, what takes a copy of an event's scores from one revision
 * to another. With `whole`, they replace the copy. A held edit is an entry with its `heldFor`.
 */
import { KEPT_CLASHES } from '@tallyho/rules/clashes';
import { sql } from 'kysely';
import { inSnapshot } from '../core/transactions.js';
import { loadEntries, loadEntriesSince } from './loadEntries.js';

export async function loadRevision(db, eventId) {
  const counter = db.selectFrom('scoreRevisions').select(['revision', 'rebuiltAt']).where('eventId', '=', eventId);
  return (await counter.executeTakeFirst()) ?? { revision: 0, rebuiltAt: 0 };
}

/** Call it with the event locked. Pass `rebuilt` when something is taken away, which no list of additions can tell. */
export async function nextRevision(db, eventId, { rebuilt = false } = {}) {
  const next = sql`score_revisions.revision + 1`;
  const { revision } = await db
    .insertInto('scoreRevisions')
    .values({ eventId, revision: 1 })
    .onConflict((clash) => clash.column('eventId').doUpdateSet({ revision: next, ...(rebuilt && { rebuiltAt: next }) }))
    .returning('revision')
    .executeTakeFirst();
  return revision;
}

export async function loadClashes(db, eventId, since) {
  const rows = await db
    .selectFrom('scoreClashes')
    .leftJoin('users as winners', 'winners.id', 'winnerId')
    .leftJoin('users as losers', 'losers.id', 'loserId')
    .select(['clash', 'winnerId', 'loserId', 'winners.displayName as winnerName', 'losers.displayName as loserName'])
    .where('eventId', '=', eventId)
    .where('revision', '>', since)
    .orderBy('revision', 'desc')
    .limit(KEPT_CLASHES)
    .execute();
  return rows.reverse().map(({ clash, winnerId, loserId, ...names }) => ({
    ...clash,
    ...names,
    winner: { ...clash.winner, updatedBy: winnerId },
    loser: { ...clash.loser, updatedBy: loserId },
  }));
}

async function readChanges(db, eventId, since) {
  const { revision, rebuiltAt } = await loadRevision(db, eventId);
  const whole = since === 0 || since < rebuiltAt || since > revision;
  const from = whole ? 0 : since;
  if (!whole && from === revision) return { from, revision, entries: [], held: [], clashes: [] };
  const held = await db
    .selectFrom('heldEdits')
    .select(['entry', 'heldFor', 'updatedBy'])
    .where('eventId', '=', eventId)
    .where('revision', '>', from)
    .execute();
  return {
    from,
    revision,
    whole,
    entries: await (whole ? loadEntries(db, eventId) : loadEntriesSince(db, eventId, from)),
    held: held.map(({ entry, heldFor, updatedBy }) => Object.assign(entry, { heldFor, updatedBy })),
    clashes: await loadClashes(db, eventId, from),
  };
}

/** Read from one snapshot, so that the revision fits the entries while marks keep arriving. */
export const loadChanges = (deps, eventId, since) => inSnapshot(deps, ({ db }) => readChanges(db, eventId, since));

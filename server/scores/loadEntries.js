import { rivalKeys } from '@tallyho/rules/clashes';
import { ENTRY_KINDS } from '@tallyho/rules/entries';
import { sql } from 'kysely';

function asEntry(row) {
  const { id, kind, opId, updatedAt, updatedBy, deviceId } = row;
  const { key, along, values } = ENTRY_KINDS[kind];
  const entry = { id, kind, opId, updatedAt, updatedBy, deviceId };
  for (const field of [...key, ...along, ...values]) entry[field] = row[field];
  return entry;
}

const selectEntries = (db, eventId) => db.selectFrom('scoreEntries').selectAll().where('eventId', '=', eventId);
const read = async (query) => (await query.execute()).map(asEntry);

/** Every entry of an event, or of one kind, cleared ones included. */
export const loadEntries = (db, eventId, { kind } = {}) =>
  read(selectEntries(db, eventId).$if(Boolean(kind), (query) => query.where('kind', '=', kind)));

export const loadEntriesSince = (db, eventId, revision) =>
  read(selectEntries(db, eventId).where('revision', '>', revision));

/** The standing entries that these may replace or clash with. */
export async function loadRivals(db, event, entries) {
  const keys = [...new Set(entries.flatMap((entry) => rivalKeys(entry, event)))];
  const rivals = await read(selectEntries(db, event.id).where('key', '=', sql`any(${keys}::text[])`));
  if (!entries.some((entry) => entry.kind === 'adjustment')) return rivals;
  return [...rivals, ...(await loadEntries(db, event.id, { kind: 'adjustment' }))];
}

import { rivalKeys } from '@tallyho/rules/clashes';
import { ENTRY_KINDS } from '@tallyho/rules/entries';
import { sql } from 'kysely';
import { mapInBatches } from '../core/batches.js';

function asEntry(row) {
  const { id, kind, opId, updatedAt, updatedBy, deviceId } = row;
  const { key, along, values } = ENTRY_KINDS[kind];
  const entry = { id, kind, opId, updatedAt, updatedBy, deviceId };
  for (const field of [...key, ...along, ...values]) entry[field] = row[field];
  return entry;
}

// One text with a line of JSON for each, which takes a fraction of the time that reading each row does.
const entryLines = sql`string_agg((
  select to_json(entry)::text from (
    select id, kind, team_id as "teamId", round_id as "roundId", question_id as "questionId",
      adjustment_id as "adjustmentId", correct, wager, clue_index as "clueIndex", points, reason, voided, guess,
      op_id as "opId", updated_by as "updatedBy", device_id as "deviceId",
      to_char(updated_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') as "updatedAt"
  ) entry
), chr(10))`;

const selectEntries = (db, eventId) =>
  db.selectFrom('scoreEntries').select(entryLines.as('lines')).where('eventId', '=', eventId);

async function read(query) {
  const { lines } = await query.executeTakeFirst();
  return mapInBatches(lines?.split('\n') ?? [], (line) => asEntry(JSON.parse(line)));
}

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

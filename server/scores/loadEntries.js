import { ENTRY_KINDS } from '@tallyho/rules/entries';

function asEntry(row) {
  const { key, along, values } = ENTRY_KINDS[row.kind];
  const entry = { id: row.id, kind: row.kind, opId: row.opId, updatedAt: row.updatedAt, updatedBy: row.updatedBy };
  for (const field of [...key, ...along, ...values]) entry[field] = row[field];
  return entry;
}

/** Every entry of an event, cleared ones included. */
export async function loadEntries(db, eventId) {
  const rows = await db.selectFrom('scoreEntries').selectAll().where('eventId', '=', eventId).execute();
  return rows.map(asEntry);
}

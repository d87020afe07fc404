import { isMark } from '@tallyho/rules/entries';
import { settledFieldProblems } from '@tallyho/rules/events';
import { conflict } from '../core/errors.js';
import { loadEntries } from '../scores/loadEntries.js';
import { changeEvent } from './changeEvent.js';
import { createDraft } from './createDraft.js';
import { eventColumns } from './eventColumns.js';
import { loadEvent } from './loadEvent.js';
import { refuseDeleting } from './refusals.js';

export async function createEvent(deps, ownerId, fields) {
  const id = await deps.db.transaction().execute((db) => createDraft(db, ownerId, fields));
  return loadEvent(deps, id);
}

export const updateEvent = (deps, eventId, changes) =>
  changeEvent(deps, eventId, async (inTransaction, event) => {
    const { db } = inTransaction;
    const columns = await eventColumns(db, event.ownerId, { ...event, ...changes });
    const hasMarks = columns.scoringMode !== event.scoringMode && (await loadEntries(db, eventId)).some(isMark);
    const fields = settledFieldProblems(event, columns, { hasMarks });
    const [message] = Object.values(fields);
    if (message) throw conflict('event_locked', message, { fields });
    await db.updateTable('events').set(columns).where('id', '=', eventId).execute();
    return loadEvent(inTransaction, eventId);
  });

export const deleteEvent = (deps, eventId) =>
  changeEvent(deps, eventId, async ({ db }, event) => {
    refuseDeleting(event);
    await db.deleteFrom('events').where('id', '=', eventId).execute();
  });

import { isMark } from '@tallyho/rules/entries';
import { canDelete } from '@tallyho/rules/eventStates';
import { settledFieldProblems } from '@tallyho/rules/events';
import { conflict } from '../core/errors.js';
import { loadEntries } from '../scores/loadEntries.js';
import { changeEvent } from './changeEvent.js';
import { createDraft } from './createDraft.js';
import { eventColumns } from './eventColumns.js';
import { loadEvent } from './loadEvent.js';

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
    if (!canDelete(event.status)) throw conflict('event_in_use', 'Only a draft or a cancelled event can be deleted');
    await db.deleteFrom('events').where('id', '=', eventId).execute();
  });

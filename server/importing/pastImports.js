import { EVENT_STATUSES } from '@tallyho/rules/eventStates';
import { blocksDeleting } from '@tallyho/rules/questions';
import { sql } from 'kysely';
import { notFound } from '../core/errors.js';
import { asList, ownedBy } from '../core/records.js';

const LISTED_IMPORTS = 5;

/** The latest imports that still have questions in the bank. */
export async function listImports(db, ownerId) {
  const { rows } = await sql`
    select import_id as id, count(*) as question_count, min(created_at) as created_at
    from questions where owner_id = ${ownerId} and import_id is not null
    group by import_id order by 3 desc limit ${LISTED_IMPORTS}`.execute(db);
  return asList(rows);
}

/** Removes an import's questions, and its event while that is a draft. Questions that an event needs are `kept`. */
export const undoImport = (database, ownerId, importId) =>
  database.transaction().execute(async (db) => {
    const draft = db.deleteFrom('events').$call(ownedBy(ownerId, importId)).where('status', '=', 'draft');
    const drafts = await draft.returning('id').execute();
    const imported = sql`owner_id = ${ownerId} and import_id = ${importId}`;
    // Locked first, so that the delete sees any event that has just taken one.
    const { rows } = await sql`select count(*) from (select from questions where ${imported} for update) held`.execute(
      db,
    );
    if (rows[0].count + drafts.length === 0) throw notFound('import');
    const { numAffectedRows } = await sql`
      delete from questions where ${imported} and not exists (
        select from event_questions join events on events.id = event_id
        where bank_question_id = questions.id and events.status = any(${EVENT_STATUSES.filter(blocksDeleting)}))
    `.execute(db);
    return { deleted: Number(numAffectedRows), kept: rows[0].count - Number(numAffectedRows) };
  });

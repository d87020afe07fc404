// Creating, editing and deleting. A change to many questions happens to all of them or to none.
import { EVENT_STATUSES } from '@tallyho/rules/eventStates';
import { blocksDeleting, blocksEditing, statusAfterEdit } from '@tallyho/rules/questions';
import { listOf } from '@tallyho/rules/text';
import { sql } from 'kysely';
import { lockAccount } from '../accounts/users.js';
import { conflict, notFound } from '../core/errors.js';
import { requireImage } from '../media/images.js';
import { insertQuestions } from './insertQuestions.js';
import { WRITTEN_COLUMNS, questionRow, rowsAsTable, selectQuestions } from './questionRows.js';
import { eventsHolding } from './usage.js';

const BLOCKS_EDITING = {
  code: 'question_in_play',
  statuses: EVENT_STATUSES.filter(blocksEditing),
  advice: 'Questions cannot be edited while their night is being played.',
};
const BLOCKS_DELETING = {
  code: 'question_in_use',
  statuses: EVENT_STATUSES.filter(blocksDeleting),
  advice: 'A question can be deleted once no unfinished event holds it.',
};

const among = (ids) => sql`questions.id = any(${ids}::uuid[])`;

/** Locks the questions, so that no round takes one meanwhile, and refuses if an event stands in the way. */
async function claimQuestions(db, ownerId, ids, { code, statuses, advice }) {
  const questions = await selectQuestions(db, ownerId).where(among(ids)).orderBy('id').forUpdate().execute();
  if (questions.length < new Set(ids).size) throw notFound('question');
  const events = await eventsHolding(db, ids, statuses);
  if (events.length === 0) return questions;
  const subject = ids.length === 1 ? 'This question is' : 'Some of these questions are';
  throw conflict(code, `${subject} in ${listOf(events.map((event) => event.title))}. ${advice}`, { events });
}

/** Gives the new question's id. A retry that brings the same `id` adds nothing. */
export const createQuestion = (database, ownerId, question) =>
  database.transaction().execute(async (db) => {
    if (question.id) {
      await lockAccount(db, ownerId);
      const made = await db.selectFrom('questions').select('id').where('id', '=', question.id).executeTakeFirst();
      if (made) return made.id;
    }
    if (question.imageKey) await requireImage(db, ownerId, question.imageKey);
    return (await insertQuestions(db, ownerId, [question]))[0];
  });

async function rewrite({ db, clock }, ownerId, ids, { addTags = [], removeTags = [], ...fields }) {
  const questions = await claimQuestions(db, ownerId, ids, BLOCKS_EDITING);
  if (fields.imageKey) await requireImage(db, ownerId, fields.imageKey);
  const rows = questions.map((before) => {
    const after = { ...before, ...fields };
    const tags = [...after.tags, ...addTags].filter((tag) => !removeTags.includes(tag));
    return questionRow({ ...after, tags, status: fields.status ?? statusAfterEdit(before, after) });
  });
  await db
    .updateTable('questions')
    .from(rowsAsTable(rows))
    .set(Object.fromEntries(WRITTEN_COLUMNS.map((name) => [name, sql.ref(`given.${name}`)])))
    .set({ updatedAt: clock() })
    .whereRef('questions.id', '=', 'given.id')
    .execute();
}

/** Sets the given fields on each question. `addTags` and `removeTags` leave its other tags alone. */
export async function editQuestions(deps, ownerId, ids, changes) {
  const scheduled = await deps.db.transaction().execute(async (db) => {
    await rewrite({ ...deps, db }, ownerId, ids, changes);
    return eventsHolding(db, ids, ['scheduled']);
  });
  // Until a night goes live, its display shows the bank's own questions.
  for (const { id } of scheduled) deps.bus.publish({ type: 'event_changed', eventId: id });
}

export const deleteQuestions = (database, ownerId, ids) =>
  database.transaction().execute(async (db) => {
    await claimQuestions(db, ownerId, ids, BLOCKS_DELETING);
    await db.deleteFrom('questions').where(among(ids)).execute();
  });

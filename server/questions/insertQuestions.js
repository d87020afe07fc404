// Adding to a bank, one question or a whole file's.
import { LIMITS } from '@tallyho/rules/limits';
import { repeatKey } from '@tallyho/rules/questions';
import { countOf, formatCount } from '@tallyho/rules/text';
import { sql } from 'kysely';
import { lockAccount } from '../accounts/users.js';
import { BATCH_SIZE, inBatches } from '../core/batches.js';
import { conflict } from '../core/errors.js';
import { WRITTEN_COLUMNS, promptHash, questionRow, questionsAsking, rowsAsTable } from './questionRows.js';

async function refuseOverflow(db, ownerId, adding) {
  const { held } = await db
    .selectFrom('questions')
    .select((eb) => eb.fn.countAll().as('held'))
    .where('ownerId', '=', ownerId)
    .executeTakeFirst();
  const room = LIMITS.questionsPerAccount - held;
  if (adding <= room) return;
  const left = room > 0 ? `yours has room for ${formatCount(room)} more` : 'yours is full';
  throw conflict('bank_full', `A bank holds at most ${countOf(LIMITS.questionsPerAccount, 'question')}, and ${left}`);
}

async function* laidOut(questions) {
  for await (const batch of inBatches(questions)) {
    const rows = batch.map(questionRow);
    yield { ids: rows.map((row) => row.id), table: rowsAsTable(rows) };
  }
}

function insertRows(db, table, { ownerId, importId }) {
  const common = [sql`${ownerId}::uuid`.as('ownerId'), sql`${importId}::uuid`.as('importId')];
  return db
    .insertInto('questions')
    .columns([...WRITTEN_COLUMNS, 'ownerId', 'importId'])
    .expression(db.selectFrom(table).selectAll().select(common))
    .execute();
}

/** Saves questions inside the caller's transaction, and gives their ids in order. `onProgress` gets the count so far. */
export async function insertQuestions(db, ownerId, questions, { importId = null, onProgress } = {}) {
  await lockAccount(db, ownerId);
  await refuseOverflow(db, ownerId, questions.length);
  const ids = [];
  const batches = laidOut(questions);
  for (let batch = await batches.next(); !batch.done;) {
    ids.push(...batch.value.ids);
    // Each batch is laid out while PostgreSQL writes the one before.
    [, batch] = await Promise.all([insertRows(db, batch.value.table, { ownerId, importId }), batches.next()]);
    onProgress?.(ids.length);
  }
  // Until PostgreSQL next counts by itself, it would plan searches for the small bank that this was.
  if (questions.length > BATCH_SIZE) await sql`analyze (skip_locked) questions (owner_id)`.execute(db);
  return ids;
}

/** Which of these questions the bank has already: a Map from `repeatKey` to the id of the bank's question. */
export async function findRepeats(db, ownerId, questions) {
  const repeats = new Map();
  const asked = new Set();
  for await (const batch of inBatches(questions)) {
    // A prompt such as "Who is this?" may fill a whole file, and its namesakes are read only once.
    const hashes = batch.map(({ prompt }) => promptHash(prompt)).filter((key) => !asked.has(key) && asked.add(key));
    for (const question of await questionsAsking(db, ownerId, hashes)) repeats.set(repeatKey(question), question.id);
  }
  return repeats;
}

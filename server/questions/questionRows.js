// How a question is laid out in its table.
import { hash, randomUUID } from 'node:crypto';
import { QUESTION_DEFAULTS, promptKey, questionContent, questionProblems } from '@tallyho/rules/questions';
import { searchKey } from '@tallyho/rules/text';
import { sql } from 'kysely';
import { refuseProblems } from '../core/errors.js';

const COLUMN_TYPES = {
  id: 'uuid',
  type: 'text',
  prompt: 'text',
  answer: 'text',
  alternatives: 'text[]',
  options: 'text[]',
  clues: 'text[]',
  imageKey: 'uuid',
  category: 'text',
  difficulty: 'integer',
  tags: 'text[]',
  status: 'text',
  aiNote: 'text',
  source: 'text',
  sourceNote: 'text',
};
const WRITTEN_TYPES = { ...COLUMN_TYPES, searchText: 'text', promptHash: 'uuid' };

const QUESTION_FIELDS = [...Object.keys(COLUMN_TYPES), 'ownerId', 'updatedAt'];
export const WRITTEN_COLUMNS = Object.keys(WRITTEN_TYPES);

export const selectQuestions = (db, ownerId) =>
  db.selectFrom('questions').select(QUESTION_FIELDS).where('ownerId', '=', ownerId);

export const promptHash = (prompt) => hash('sha256', promptKey(prompt)).slice(0, 32);

/** `[{id, prompt, answer}]` of the bank's questions with any of these prompts. */
export async function questionsAsking(db, ownerId, promptHashes) {
  // `offset 0` keeps it to one index lookup a prompt. With stale statistics, a join would scan the whole bank.
  const { rows } = await sql`
    select asking.* from unnest(${promptHashes}::uuid[]) wanted, lateral (
      select id, prompt, answer from questions where owner_id = ${ownerId} and prompt_hash = wanted offset 0
    ) asking`.execute(db);
  return rows;
}

/** The row for a question as it was written, or a refusal that names its problems. */
export function questionRow(question) {
  const content = questionContent(question);
  refuseProblems(questionProblems(content));
  const { prompt, answer, alternatives, options, clues, category, tags } = content;
  return {
    id: question.id ?? randomUUID(),
    imageKey: question.imageKey,
    status: question.status ?? QUESTION_DEFAULTS.status,
    aiNote: question.aiNote,
    source: question.source ?? 'manual',
    searchText: searchKey([prompt, answer, ...alternatives, ...options, ...clues, category, ...tags].join(' ')),
    promptHash: promptHash(prompt),
    // Last, since V8 is several times slower at adding fields to an object that began as a spread.
    ...content,
  };
}

const COLUMN_LIST = sql.join(Object.entries(WRITTEN_TYPES).map(([name, type]) => sql.raw(`"${name}" ${type}`)));

/** Any number of rows as the table `given`, in one parameter. */
export const rowsAsTable = (rows) =>
  sql`(select * from json_to_recordset(${JSON.stringify(rows)}) as (${COLUMN_LIST}))`.as(
    sql`given (${sql.join(WRITTEN_COLUMNS.map(sql.ref))})`,
  );

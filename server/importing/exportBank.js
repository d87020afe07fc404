import { CLUE_COUNT, OPTION_COUNT, TYPE_LABELS, optionLetter } from '@tallyho/rules/questions';
import { sql } from 'kysely';
import { inBatches } from '../core/batches.js';
import { selectQuestions } from '../questions/questionRows.js';
import { LIST_HINT, writeList, writeText } from './cellText.js';

const spread = ({ max }, headingAt, list) =>
  Array.from({ length: max }, (_, place) => [headingAt(place), (question) => question[list][place]]);

/** Each column's heading and cell. The remarks in brackets leave the importer nothing to guess. */
const COLUMNS = [
  ['Type', (question) => TYPE_LABELS[question.type]],
  ['Question', (question) => question.prompt],
  ['Answer (text)', (question) => question.answer],
  [`Also accept ${LIST_HINT}`, (question) => writeList(question.alternatives)],
  ['Category', (question) => question.category],
  ['Difficulty', (question) => String(question.difficulty)],
  [`Tags ${LIST_HINT}`, (question) => writeList(question.tags)],
  ['Source note', (question) => question.sourceNote],
  ...spread(OPTION_COUNT, (place) => `Option ${optionLetter(place)}`, 'options'),
  ...spread(CLUE_COUNT, (place) => `Clue ${place + 1}`, 'clues'),
  ['Status', (question) => question.status],
  ['AI note', (question) => question.aiNote],
  ['Origin', (question) => question.source],
  ['Picture', (question) => question.imageKey],
];

/** The bank as batches of CSV rows, oldest first. */
export async function* bankRows(db, ownerId) {
  yield [COLUMNS.map(([heading]) => heading)];
  const { rows } = await sql`
    select json_agg(id order by arrival) as ids from questions where owner_id = ${ownerId}`.execute(db);
  for await (const ids of inBatches(rows[0].ids ?? [])) {
    const batch = await selectQuestions(db, ownerId)
      .where(sql`id = any(${ids})`)
      .orderBy('arrival')
      .execute();
    yield batch.map((question) => COLUMNS.map(([, cellOf]) => writeText(cellOf(question) ?? '')));
  }
}

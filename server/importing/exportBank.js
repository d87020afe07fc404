import { CLUE_COUNT, OPTION_COUNT, TYPE_LABELS, optionLetter } from '@tallyho/rules/questions';
import { sql } from 'kysely';
import { selectQuestions } from '../questions/questionRows.js';
import { LIST_HINT, writeList, writeText } from './cellText.js';

const BATCH_SIZE = 1000;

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
  const all = await db.selectFrom('questions').select('id').where('ownerId', '=', ownerId).orderBy('arrival').execute();
  while (all.length > 0) {
    const ids = all.splice(0, BATCH_SIZE).map(({ id }) => id);
    const batch = await selectQuestions(db, ownerId)
      .where(sql`id = any(${ids})`)
      .orderBy('arrival')
      .execute();
    yield batch.map((question) => COLUMNS.map(([, cellOf]) => writeText(cellOf(question) ?? '')));
  }
}

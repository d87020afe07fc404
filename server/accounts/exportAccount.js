// "Download my data": a zip with a JSON file for each table and a file for each image, read from one snapshot of the
// database and only as fast as the other end takes it.
import { Readable, addAbortSignal } from 'node:stream';
import { setImmediate as serveOthers } from 'node:timers/promises';
import { HOUR } from '@tallyho/rules/time';
import { sql } from 'kysely';
import { camelCase } from '../core/database.js';
import { tooOften } from '../core/errors.js';
import { allowPauses, inSnapshot } from '../core/transactions.js';
import { EXPORTED_TABLES } from './exportedTables.js';

const ROWS_A_FETCH = 1000;
const READ_AHEAD = { objectMode: false, highWaterMark: 2 * 1024 * 1024 };
// Each download holds one of the pool's connections, and live nights need the rest.
const DOWNLOADS_AT_ONCE = 3;

const downloading = new Set();

/** PostgreSQL writes the JSON, which spares this process reading each row only to write it out again. */
function rowsAsJson(table, columns, { whose, omit = [] }, userId) {
  const fields = columns
    .filter((column) => camelCase(column.table) === table && !omit.includes(camelCase(column.name)))
    .map(({ name }) => sql.raw(`"${name}" as "${camelCase(name)}"`));
  return sql`select to_json(own)::text as json from (select ${sql.join(fields)} from ${sql.table(table)} where ${whose(userId)}) own`;
}

async function* tableAsJson(run, rows) {
  const nextBatch = () => run(sql`fetch ${sql.lit(ROWS_A_FETCH)} from exported`);
  await run(sql`declare exported no scroll cursor for ${rows}`);
  yield '[';
  for (let batch = await nextBatch(), comma = ''; batch.length > 0; comma = ',') {
    // The next fetch is sent first, so that PostgreSQL works while this batch is zipped.
    const coming = nextBatch();
    await Promise.race([coming, serveOthers()]);
    yield `${comma}\n${batch.map((row) => row.json).join(',\n')}`;
    batch = await coming;
  }
  await run(sql`close exported`);
  yield '\n]\n';
}

async function* imageBytes(run, key) {
  const [{ bytes }] = await run(sql`select bytes from media where key = ${key}`);
  yield bytes;
}

async function zipSnapshot(db, userId, send) {
  const { ZipFile } = await import('yazl');
  const zip = new ZipFile();
  let isOver = false;

  // The zip reads ahead, and must not query a connection that a dropped download has given back to the pool.
  async function run(query) {
    if (isOver) throw new Error('The download was dropped');
    return (await query.execute(db)).rows;
  }
  const fail = (error) => zip.outputStream.destroy(error);
  const add = (name, chunks, options) =>
    zip.addReadStreamLazy(name, options, (use) => use(null, Readable.from(chunks, READ_AHEAD).on('error', fail)));

  // It rests whenever the other end is slow. It holds no row's lock, and a download that stalls is dropped.
  await allowPauses(db, HOUR);
  const images = await db.selectFrom('media').select(['key', 'contentType']).where('ownerId', '=', userId).execute();
  const columns = await run(sql`
    select table_name as "table", column_name as name from information_schema.columns
    where table_schema = current_schema() order by ordinal_position`);
  for (const [table, choice] of Object.entries(EXPORTED_TABLES)) {
    add(`${table}.json`, tableAsJson(run, rowsAsJson(table, columns, choice, userId)), { compressionLevel: 1 });
  }
  for (const { key, contentType } of images) {
    add(`images/${key}.${contentType.split('/')[1]}`, imageBytes(run, key), { compress: false });
  }
  zip.end();
  try {
    await send(addAbortSignal(AbortSignal.timeout(HOUR), zip.outputStream));
  } finally {
    isOver = true;
  }
}

/** `send(stream)` must resolve once the stream has been sent or dropped. */
export async function exportAccount(deps, userId, send) {
  if (downloading.has(userId)) throw tooOften('Your data is being downloaded already. Wait for that to finish.');
  if (downloading.size >= DOWNLOADS_AT_ONCE) {
    throw tooOften(`The server sends ${DOWNLOADS_AT_ONCE} downloads at a time. Try again in a minute.`);
  }
  downloading.add(userId);
  await inSnapshot(deps, ({ db }) => zipSnapshot(db, userId, send)).finally(() => downloading.delete(userId));
}

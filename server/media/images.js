import { LIMITS } from '@tallyho/rules/limits';
import { countOf } from '@tallyho/rules/text';
import { sql } from 'kysely';
import { lockAccount } from '../accounts/users.js';
import { conflict } from '../core/errors.js';
import { oneOr404 } from '../core/records.js';
import { reencode } from './reencode.js';

const GIGABYTE = 2 ** 30;

/** Holds the account until the transaction ends, so that parallel uploads count one another. */
async function refuseOverflow(db, ownerId, { bytes }) {
  await lockAccount(db, ownerId);
  const { rows } = await sql`
    select count(*), coalesce(sum(octet_length(bytes)), 0) as size from media where owner_id = ${ownerId}`.execute(db);
  const { imagesPerAccount: count, imageGigabytesPerAccount: gigabytes } = LIMITS;
  if (rows[0].count < count && rows[0].size + bytes.length <= gigabytes * GIGABYTE) return;
  const advice = 'Take pictures off questions, and their room is free within a day.';
  throw conflict(
    'images_full',
    `An account holds at most ${countOf(count, 'image')}, ${gigabytes} GB in all. ${advice}`,
  );
}

/** Stores an uploaded image, and gives its key. */
export async function saveImage({ db: database, clock }, ownerId, upload) {
  const image = { ownerId, createdAt: clock(), ...(await reencode(upload)) };
  return database.transaction().execute(async (db) => {
    await refuseOverflow(db, ownerId, image);
    return (await db.insertInto('media').values(image).returning('key').executeTakeFirst()).key;
  });
}

const selectImage = (db, key) => db.selectFrom('media').where('key', '=', key);

/** `{bytes, contentType}`. Access is the caller's to check. */
export const readImage = (db, key) => oneOr404(selectImage(db, key).select(['bytes', 'contentType']), 'image');

/** `{width, height}` of one of the owner's images, for a key that arrives in a request. */
export const requireImage = (db, ownerId, key) =>
  oneOr404(selectImage(db, key).select(['width', 'height']).where('ownerId', '=', ownerId), 'image');

import { oneOr404 } from '../core/records.js';
import { reencode } from './reencode.js';

/** Stores an uploaded image, and gives its key. */
export async function saveImage({ db, clock }, ownerId, upload) {
  const image = { ownerId, createdAt: clock(), ...(await reencode(upload)) };
  return (await db.insertInto('media').values(image).returning('key').executeTakeFirst()).key;
}

const selectImage = (db, key) => db.selectFrom('media').where('key', '=', key);

/** `{bytes, contentType}`. Access is the caller's to check. */
export const readImage = (db, key) => oneOr404(selectImage(db, key).select(['bytes', 'contentType']), 'image');

/** `{width, height}` of one of the owner's images, for a key that arrives in a request. */
export const requireImage = (db, ownerId, key) =>
  oneOr404(selectImage(db, key).select(['width', 'height']).where('ownerId', '=', ownerId), 'image');

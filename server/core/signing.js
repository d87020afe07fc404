import { createHmac, randomBytes } from 'node:crypto';

/** Gives `sign(...parts)`: a keyed hash, the same in every process. The first part names its purpose. */
export async function loadSigner(db) {
  await db
    .insertInto('secrets')
    .values({ name: 'signing', value: randomBytes(32) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const key = await db.selectFrom('secrets').select('value').where('name', '=', 'signing').executeTakeFirstOrThrow();
  return (...parts) => createHmac('sha256', key.value).update(JSON.stringify(parts)).digest('base64url');
}

// What every table with an `id` and an `ownerId` is asked.
import { notFound } from './errors.js';

/** Narrows a select, update or delete to one record of one owner. Use with `$call`. */
export const ownedBy = (ownerId, id) => (query) => query.where('id', '=', id).where('ownerId', '=', ownerId);

/** The query's row. Another owner's record is as absent as one that never was. */
export const oneOr404 = (query, what) => query.executeTakeFirstOrThrow(() => notFound(what));

/** `{items, total}` for an ordered select. */
export async function pageOf(query, { limit, offset }) {
  const counting = query.clearSelect().clearOrderBy();
  const [items, { total }] = await Promise.all([
    query.limit(limit).offset(offset).execute(),
    counting.select((eb) => eb.fn.countAll().as('total')).executeTakeFirst(),
  ]);
  return { items, total };
}

/** `{items, total}` for a list that is short enough to send whole. */
export const asList = (items) => ({ items, total: items.length });

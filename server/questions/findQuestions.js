/**
 * Reading the bank. Each question comes with `lastUsed` and `plannedFor`, a use or null, and with `stats`:
 * `{right, teams}` once a completed night has marked it.
 */
import { searchKey } from '@tallyho/rules/text';
import { sql } from 'kysely';
import { oneOr404, pageOf } from '../core/records.js';
import { mediaLink } from '../media/mediaLinks.js';
import { questionStats } from '../sharing/questionStats.js';
import { promptHash, selectQuestions } from './questionRows.js';
import { neverUsed, usesOf } from './usage.js';

const wordsOf = (search) => [...new Set(searchKey(search).split(' '))].filter(Boolean);
const holdsWord = (word) => sql`strpos(search_text, ${word}) > 0`;

/** A condition on `questions` for the filters of `GET /questions`. A search wants each of its words, in any order. */
export const matching =
  ({ search = '', prompt, category, type, difficulty, status, tag = [], unused }) =>
  (eb) =>
    eb.and(
      [
        eb.and({ category, type, difficulty, status }),
        ...wordsOf(search).map(holdsWord),
        prompt && eb('promptHash', '=', promptHash(prompt)),
        tag.length > 0 && sql`tags @> ${[tag].flat()}::text[]`,
        unused && neverUsed(eb),
      ].filter(Boolean),
    );

async function withDetails(deps, rows) {
  const ids = rows.map((row) => row.id);
  const [uses, stats] = await Promise.all([usesOf(deps.db, ids), questionStats(deps.db, ids)]);
  return rows.map((row) => ({
    ...row,
    imageUrl: mediaLink(deps, row.imageKey),
    stats: stats.get(row.id) ?? null,
    lastUsed: null,
    plannedFor: null,
    ...uses.get(row.id),
  }));
}

export async function listQuestions(deps, ownerId, { limit, offset, ...filters }) {
  const found = selectQuestions(deps.db, ownerId).where(matching(filters));
  const { items, total } = await pageOf(found.orderBy('createdAt', 'desc').orderBy('arrival'), { limit, offset });
  return { items: await withDetails(deps, items), total };
}

export async function getQuestion(deps, ownerId, id) {
  const row = await oneOr404(selectQuestions(deps.db, ownerId).where('id', '=', id), 'question');
  return (await withDetails(deps, [row]))[0];
}

/** The categories and tags in use, each `{name, count}`, the most used first. */
export async function questionFacets(db, ownerId) {
  const tally = (name) =>
    db
      .selectFrom('questions')
      .select((eb) => [name.as('name'), eb.fn.countAll().as('count')])
      .where('ownerId', '=', ownerId)
      .groupBy('name')
      .orderBy('count', 'desc')
      .orderBy('name')
      .execute();
  const [categories, tags] = await Promise.all([tally(sql`category`), tally(sql`unnest(tags)`)]);
  return { categories, tags };
}

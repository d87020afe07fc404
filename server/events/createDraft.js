import { randomUUID } from 'node:crypto';
import { oneOr404, ownedBy } from '../core/records.js';
import { insertEventTeams } from './checkIn.js';
import { eventColumns } from './eventColumns.js';
import { refusePastLimits } from './refusals.js';
import { placeQuestions } from './roundQuestions.js';
import { roundColumns } from './rounds.js';

const ownerDefaults = (db, ownerId) =>
  db
    .selectFrom('users')
    .select(['defaultScoringMode as scoringMode', 'defaultPoints'])
    .where('id', '=', ownerId)
    .executeTakeFirst();

/**
 * Creates a draft inside the transaction `db`, and gives its id. Beside the event's own fields it takes `rounds`
 * (`{title, questionIds, …}`) and `teams` (`{teamId, tableLabel?}`). The scoring mode and points default to the
 * owner's. A retry that brings the same `id` changes nothing.
 */
export async function createDraft(db, ownerId, { id = randomUUID(), rounds = [], teams = [], ...fields }) {
  refusePastLimits({ rounds, teams });
  const columns = await eventColumns(db, ownerId, { ...(await ownerDefaults(db, ownerId)), ...fields });
  const created = await db
    .insertInto('events')
    .values({ id, ownerId, ...columns })
    .onConflict((clash) => clash.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!created) return (await oneOr404(db.selectFrom('events').select('id').$call(ownedBy(ownerId, id)), 'event')).id;

  if (rounds.length > 0) {
    const rows = rounds.map((round, index) => ({ id: randomUUID(), eventId: id, index, ...roundColumns(round) }));
    await db.insertInto('rounds').values(rows).execute();
    const empty = { id, ownerId, teams, rounds: rows.map((row) => ({ ...row, questionIds: [] })) };
    await placeQuestions(db, empty, new Map(rows.map((row) => [row.id, rounds[row.index].questionIds])));
  }
  if (teams.length > 0) await insertEventTeams(db, { id, ownerId }, teams);
  return id;
}

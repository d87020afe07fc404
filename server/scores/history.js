import { sql } from 'kysely';
import { pageOf } from '../core/records.js';

export const entryStamp = sql`entry->>'updatedAt' collate "C"`;

/** An event's edits, newest first, each with its latest outcome. A team's include those of teams merged into it. */
export async function listHistory(db, eventId, { teamId, ...page }) {
  const edits = db
    .selectFrom('scoreEdits as edits')
    .leftJoin('users', 'users.id', 'updatedBy')
    .leftJoin('teams', 'teams.id', 'teamId')
    .select(['entry', 'outcome', 'receivedAt', 'updatedBy', 'displayName as updatedByName', 'mergedIntoId'])
    .where('eventId', '=', eventId)
    .where('entry', 'is not', null)
    .where(
      sql`not exists (select from score_edits
        where event_id = edits.event_id and op_id = edits.op_id and revision > edits.revision)`,
    )
    .$if(Boolean(teamId), (query) => query.where(sql`coalesce(merged_into_id, team_id)`, '=', teamId))
    .orderBy(entryStamp, 'desc')
    .orderBy('opId');
  const { items, total } = await pageOf(edits, page);
  const asItem = ({ entry, mergedIntoId, ...row }) => ({ ...entry, ...row, teamId: mergedIntoId ?? entry.teamId });
  return { items: items.map(asItem), total };
}

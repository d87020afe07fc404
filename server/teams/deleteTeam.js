import { sql } from 'kysely';
import { conflict } from '../core/errors.js';
import { changeTeams } from './changeTeams.js';
import { getTeam, refuseIfMerged } from './teams.js';

async function hasResults(db, teamId) {
  const { rows } = await sql`
    select from event_teams
    where team_id = ${teamId} and (
      exists (select from events where id = event_teams.event_id and status = 'completed')
      or exists (select from score_entries
                 where event_id = event_teams.event_id and team_id = ${teamId} and points is not null))
    union all
    select from held_edits where team_id = ${teamId}
    limit 1`.execute(db);
  return rows.length > 0;
}

/** A team with nothing to lose also leaves the events that it was registered for. */
export const deleteTeam = (deps, ownerId, id) =>
  changeTeams(deps, ownerId, [id], async (db) => {
    const team = await getTeam(db, ownerId, id);
    refuseIfMerged(team);
    if (await hasResults(db, id)) {
      throw conflict(
        'team_has_scores',
        `${team.name} has scores, so it cannot be deleted. Archive or merge it instead.`,
      );
    }
    await db.deleteFrom('eventTeams').where('teamId', '=', id).execute();
    await db.deleteFrom('teams').where('id', '=', id).execute();
  });

import { defaultColour, teamProblems } from '@tallyho/rules/teams';
import { nameKey, searchKey, tidy } from '@tallyho/rules/text';
import { sql } from 'kysely';
import { conflict, refuseProblems } from '../core/errors.js';
import { oneOr404, ownedBy, pageOf } from '../core/records.js';
import { changeTeams } from './changeTeams.js';

const TEAM_FIELDS = ['id', 'ownerId', 'name', 'captainNickname', 'colour', 'mergedIntoId', 'archivedAt'];

function nameTaken(name) {
  const message = `You already have a team called ${name}`;
  return conflict('name_taken', message, { fields: { name: message } });
}

function teamColumns(team) {
  const name = tidy(team.name);
  const columns = {
    name,
    nameKey: nameKey(name),
    searchKey: searchKey(name),
    captainNickname: tidy(team.captainNickname ?? '') || null,
    colour: team.colour ?? defaultColour(name),
  };
  refuseProblems(teamProblems(columns));
  return columns;
}

const selectTeams = (db) => db.selectFrom('teams').select(TEAM_FIELDS);

export const getTeam = (db, ownerId, id) => oneOr404(selectTeams(db).$call(ownedBy(ownerId, id)), 'team');

export function refuseIfMerged(team) {
  if (team.mergedIntoId) throw conflict('team_merged', `${team.name} has been merged into another team`);
}

export function listTeams(db, ownerId, { search = '', archived, ...page }) {
  const teams = selectTeams(db)
    .select(sql`(select count(*) from event_results where team_id = teams.id)`.as('eventsPlayed'))
    .where('ownerId', '=', ownerId)
    .where('mergedIntoId', 'is', null)
    .where('archivedAt', archived ? 'is not' : 'is', null)
    .where(sql`strpos(search_key, ${searchKey(search)}) > 0`)
    .orderBy('searchKey')
    .orderBy('id');
  return pageOf(teams, page);
}

/** A retry that brings the same `id` gets the team that its first try made. */
export async function createTeam(db, ownerId, { id, ...team }) {
  const columns = teamColumns(team);
  const created = await db
    .insertInto('teams')
    .values({ id, ownerId, ...columns })
    .onConflict((clash) => clash.doNothing())
    .returning(TEAM_FIELDS)
    .executeTakeFirst();
  if (created) return created;
  const idIsUsed = id && (await selectTeams(db).where('id', '=', id).executeTakeFirst());
  if (!idIsUsed) throw nameTaken(columns.name);
  return getTeam(db, ownerId, id);
}

export const updateTeam = ({ db, bus, clock }, ownerId, id, { archived, ...changes }) =>
  changeTeams({ db, bus }, ownerId, [id], async (transaction) => {
    const team = await getTeam(transaction, ownerId, id);
    refuseIfMerged(team);
    const changed = { ...team, ...changes };
    const columns = teamColumns(changed);
    const archivedAt = (archived ?? changed.archivedAt) ? (changed.archivedAt ?? clock()) : null;
    return transaction
      .updateTable('teams')
      .set({ ...columns, archivedAt })
      .where('id', '=', id)
      .returning(TEAM_FIELDS)
      .executeTakeFirst()
      .catch((error) => Promise.reject(error.constraint === 'teams_name' ? nameTaken(columns.name) : error));
  });

/**
 * The id of the team that stands for `teamId`, following a merge. A new id that comes with a `name`, as from a device
 * that was offline, creates the team, or leads from then on to the team that has that name.
 */
export async function resolveTeam(db, ownerId, { teamId, name, colour }) {
  if (name !== undefined) {
    const team = { id: teamId, ownerId, ...teamColumns({ name, colour }) };
    const insert = (values) =>
      db
        .insertInto('teams')
        .values(values)
        .onConflict((clash) => clash.doNothing())
        .returning('id')
        .executeTakeFirst();
    const namesake = db
      .selectFrom('teams')
      .select('id')
      .where('ownerId', '=', ownerId)
      .where('nameKey', '=', team.nameKey)
      .where('id', '<>', teamId)
      .where('mergedIntoId', 'is', null);
    if (!(await insert(team))) await insert({ ...team, mergedIntoId: namesake });
  }
  const { id, mergedIntoId } = await getTeam(db, ownerId, teamId);
  return mergedIntoId ?? id;
}

import { defaultColour, teamProblems } from '@tallyho/rules/teams';
import { nameKey, tidy } from '@tallyho/rules/text';
import { conflict, refuseProblems } from '../core/errors.js';
import { oneOr404, ownedBy, pageOf } from '../core/records.js';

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
    captainNickname: tidy(team.captainNickname ?? '') || null,
    colour: team.colour ?? defaultColour(name),
  };
  refuseProblems(teamProblems(columns));
  return columns;
}

const selectTeams = (db) => db.selectFrom('teams').select(TEAM_FIELDS);

export const getTeam = (db, ownerId, id) => oneOr404(selectTeams(db).$call(ownedBy(ownerId, id)), 'team');

export const listTeams = (db, ownerId, page) =>
  pageOf(selectTeams(db).where('ownerId', '=', ownerId).where('mergedIntoId', 'is', null).orderBy('nameKey'), page);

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
      .where('mergedIntoId', 'is', null);
    if (!(await insert(team))) await insert({ ...team, mergedIntoId: namesake });
  }
  const { id, mergedIntoId } = await getTeam(db, ownerId, teamId);
  return mergedIntoId ?? id;
}

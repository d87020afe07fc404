// Which teams take part in an event.
import { tableProblems } from '@tallyho/rules/events';
import { tidy } from '@tallyho/rules/text';
import { notFound, refuseProblems } from '../core/errors.js';
import { loadScoredNight } from '../scores/scoredNights.js';
import { resolveTeam } from '../teams/teams.js';
import { changeEvent, lockTeams } from './changeEvent.js';
import { selectEventTeams } from './loadEvent.js';
import { refuseIfOver, refusePastLimits, refuseWithdrawing } from './refusals.js';

function tableLabelOf(text) {
  const tableLabel = tidy(text ?? '') || null;
  refuseProblems(tableProblems({ tableLabel }));
  return tableLabel;
}

const findTeam = (teams, teamId) => teams.find((team) => team.teamId === teamId);

/** `teams` are `{teamId, tableLabel?}`. Whether the event may take them is the caller's to check. */
export const insertEventTeams = (db, { id: eventId, ownerId }, teams) =>
  db
    .insertInto('eventTeams')
    .values(teams.map(({ teamId, tableLabel }) => ({ ownerId, eventId, teamId, tableLabel: tableLabelOf(tableLabel) })))
    .execute();

/** Like `changeEvent`, and also hands `change` the id of the team that stands for `team`, safe from merging. */
function changeEventTeam(deps, ownerId, eventId, team, change) {
  async function prepare(db) {
    const [held] = await lockTeams(db, [await resolveTeam(db, ownerId, team)]);
    if (!held) throw notFound('team');
    // A merge may have finished while the lock was awaited.
    return held.mergedIntoId ? prepare(db) : held.id;
  }
  return changeEvent(deps, eventId, change, { prepare });
}

export const checkIn = (deps, ownerId, eventId, { tableLabel, ...team }) =>
  changeEventTeam(deps, ownerId, eventId, team, async ({ db }, event, teamId) => {
    const already = findTeam(event.teams, teamId);
    if (already) return already;
    refuseIfOver(event);
    refusePastLimits(event, { teams: 1 });
    await insertEventTeams(db, event, [{ teamId, tableLabel }]);
    return findTeam(await selectEventTeams(db, eventId).execute(), teamId);
  });

export const seatTeam = (deps, ownerId, eventId, { tableLabel: text, ...team }) =>
  changeEventTeam(deps, ownerId, eventId, team, async ({ db }, event, teamId) => {
    const eventTeam = findTeam(event.teams, teamId);
    if (!eventTeam) throw notFound('team');
    const tableLabel = tableLabelOf(text);
    await db.updateTable('eventTeams').set({ tableLabel }).where('id', '=', eventTeam.id).execute();
    return { ...eventTeam, tableLabel };
  });

/** Takes teams off an event that the transaction holds. */
export async function withdrawTeams(db, event, teamIds) {
  if (!event.teams.some((team) => teamIds.includes(team.teamId))) return;
  refuseWithdrawing(event, (await loadScoredNight(db, event.id)).entries, teamIds);
  await db.deleteFrom('eventTeams').where('eventId', '=', event.id).where('teamId', 'in', teamIds).execute();
}

export async function withdrawTeam(deps, ownerId, eventId, teamId) {
  await changeEventTeam(deps, ownerId, eventId, { teamId }, ({ db }, event, id) => withdrawTeams(db, event, [id]));
  // Its joker, wagers and adjustments went with it.
  deps.bus.publish({ type: 'scores', eventId });
}

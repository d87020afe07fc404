import { questionIdsOf } from '@tallyho/rules/events';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import { conflict } from '../core/errors.js';
import { applyEditsHeldUntilLive } from '../scores/heldEdits.js';
import { changeEvent } from './changeEvent.js';
import { withdrawTeams } from './checkIn.js';
import { COPIED_FIELDS, loadEvent } from './loadEvent.js';
import { refuseMove } from './refusals.js';
import { clearResults, storeResults } from './results.js';

/** From here on, edits to the bank never rewrite this night. */
async function keepOwnCopy({ db, clock }, event) {
  // Waits for any edit under way, and makes the next one find the event live.
  await db
    .selectFrom('questions')
    .select('id')
    .where('id', 'in', questionIdsOf(event))
    .orderBy('id')
    .forShare()
    .execute();
  await db
    .updateTable('eventQuestions')
    .from('questions')
    .set((eb) => ({
      copy: jsonBuildObject(Object.fromEntries(COPIED_FIELDS.map((field) => [field, eb.ref(`questions.${field}`)]))),
      copyImageKey: eb.ref('questions.imageKey'),
    }))
    .whereRef('questions.id', '=', 'bankQuestionId')
    .where('eventId', '=', event.id)
    .execute();
  await db.updateTable('events').set({ lockedAt: clock() }).where('id', '=', event.id).execute();
}

function dropNoShows(db, event, teamIds) {
  if (event.teams.every((team) => teamIds.includes(team.teamId))) {
    throw conflict('nobody_played', 'No team played, so cancel the event instead');
  }
  return withdrawTeams(db, event, teamIds);
}

async function moveEvent(deps, event, { status, noShowTeamIds }) {
  refuseMove(event, status);
  if (status === 'completed') await dropNoShows(deps.db, event, noShowTeamIds);
  await deps.db.updateTable('events').set({ status }).where('id', '=', event.id).execute();
  if (status === 'live' && !event.lockedAt) await keepOwnCopy(deps, event);
  if (status === 'live') await applyEditsHeldUntilLive(deps, event.id);
  if (status === 'completed') await storeResults(deps.db, [event.id]);
  if (event.status === 'completed') await clearResults(deps.db, [event.id]);
}

/** Does nothing if the event has that status already, or is not in `from`. Gives the event. */
export async function changeStatus(deps, eventId, { from, ...step }) {
  const changed = await changeEvent(deps, eventId, async (inTransaction, event) => {
    if (event.status === step.status || (from && !from.includes(event.status))) return event;
    await moveEvent(inTransaction, event, step);
    return loadEvent(inTransaction, eventId);
  });
  // Going live applies the marks that waited for it, and no-shows take their jokers with them.
  if (step.status === 'live' || step.noShowTeamIds.length > 0) deps.bus.publish({ type: 'scores', eventId });
  return changed;
}

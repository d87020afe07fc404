import { rankEvent } from '@tallyho/rules/rankings';
import { loadEntries } from '../scores/loadEntries.js';
import { storeQuestionResults } from '../sharing/questionStats.js';
import { loadEvent } from './loadEvent.js';

/**
 * Makes the stored results agree with the event: each team's and each question's if it is completed, and none
 * otherwise. Call it in the transaction that changes the event's status or a completed event's scores.
 */
export async function syncResults(deps, eventId) {
  const { db } = deps;
  await db.deleteFrom('eventResults').where('eventId', '=', eventId).execute();
  const event = await loadEvent(deps, eventId);
  const isCompleted = event.status === 'completed';
  const entries = isCompleted ? await loadEntries(db, eventId) : [];
  await storeQuestionResults(db, event, entries);
  if (!isCompleted || event.teams.length === 0) return;
  const rankings = rankEvent(event, entries);
  await db
    .insertInto('eventResults')
    .values(rankings.map(({ teamId, rank, total }) => ({ eventId, teamId, rank, total })))
    .execute();
}

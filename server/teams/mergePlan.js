import { planMerge, previewOf } from '@tallyho/rules/merge';
import { sql } from 'kysely';
import { badRequest } from '../core/errors.js';
import { scoredNights } from '../scores/scoredNights.js';
import { getTeam, refuseIfMerged } from './teams.js';

/** Each event that the duplicate is in, with a `plan` from `planMerge` where the survivor is in it too. */
export async function loadMergePlans(db, ownerId, { duplicateId, survivorId, duplicateRoundIds }) {
  for (const id of [duplicateId, survivorId]) refuseIfMerged(await getTeam(db, ownerId, id));
  if (duplicateId === survivorId) throw badRequest('Choose another team to merge into');

  const eventsOf = (teamId) => db.selectFrom('eventTeams').select('eventId').where('teamId', '=', teamId);
  const events = await db
    .selectFrom('events')
    .select(['id', 'title', 'startsAt', 'timeZone', 'status', sql`id in ${eventsOf(survivorId)}`.as('shared')])
    .where('id', 'in', eventsOf(duplicateId))
    .orderBy('startsAt', 'desc')
    .execute();

  const shared = new Map(events.filter((event) => event.shared).map((event) => [event.id, event]));
  for await (const { event, entries } of scoredNights(db, [...shared.keys()], { teamIds: [duplicateId, survivorId] })) {
    shared.get(event.id).plan = planMerge({
      rounds: event.rounds,
      entries,
      duplicateId,
      survivorId,
      duplicateRoundIds,
    });
  }
  return events;
}

/** Merge preview: `{events}`, each with the `rounds` and `extras` of `previewOf`, which are empty unless it is `shared`. */
export async function previewMerge(db, ownerId, sides) {
  const events = await loadMergePlans(db, ownerId, sides);
  return { events: events.map(({ plan, ...event }) => ({ ...event, ...previewOf(plan) })) };
}

import { setImmediate as serveOthers } from 'node:timers/promises';
import { isCleared } from '@tallyho/rules/entries';
import { planMerge } from '@tallyho/rules/merge';
import { sql } from 'kysely';
import { badRequest } from '../core/errors.js';
import { entriesAsText, readEntries } from '../scores/loadEntries.js';
import { getTeam, refuseIfMerged } from './teams.js';

/** Gives a function from an event's id to its rows. */
function byEvent(rows) {
  const groups = new Map(rows.map((row) => [row.eventId, []]));
  for (const row of rows) groups.get(row.eventId).push(row);
  return (eventId) => groups.get(eventId) ?? [];
}

/** Each event that the duplicate is in, with a `plan` from `planMerge` where the survivor is in it too. */
export async function loadMergePlans(db, ownerId, { duplicateId, survivorId, duplicateRoundIds }) {
  for (const id of [duplicateId, survivorId]) refuseIfMerged(await getTeam(db, ownerId, id));
  if (duplicateId === survivorId) throw badRequest('Choose another team to merge into');

  const eventsOf = (teamId) => db.selectFrom('eventTeams').select('eventId').where('teamId', '=', teamId);
  const sharedEvents = eventsOf(duplicateId).intersect(eventsOf(survivorId));

  const events = await db
    .selectFrom('events')
    .select(['id', 'title', 'startsAt', 'timeZone', 'status', sql`id in ${eventsOf(survivorId)}`.as('shared')])
    .where('id', 'in', eventsOf(duplicateId))
    .orderBy('startsAt', 'desc')
    .execute();
  const shared = (table) => db.selectFrom(table).where('eventId', 'in', sharedEvents);
  const roundsOf = byEvent(await shared('rounds').select(['eventId', 'id', 'title']).orderBy('index').execute());
  // As text, which is read one night at a time so that live rooms are served in between.
  const entriesOf = byEvent(
    await shared('scoreEntries')
      .select(['eventId', entriesAsText.as('text')])
      .where('teamId', 'in', [duplicateId, survivorId])
      .groupBy('eventId')
      .execute(),
  );

  for (const event of events.filter((played) => played.shared)) {
    const entries = entriesOf(event.id).flatMap(({ text }) => readEntries(text));
    event.plan = planMerge({ rounds: roundsOf(event.id), entries, duplicateId, survivorId, duplicateRoundIds });
    await serveOthers();
  }
  return events;
}

/**
 * Merge preview: `{events}`. A `shared` one has its marked `rounds` (`{roundId, title, duplicateScore, survivorScore,
 * kept}`) and the kinds of the `extras` that move: adjustments, a joker, a guess.
 */
export async function previewMerge(db, ownerId, sides) {
  const isExtra = (entry) => ['adjustment', 'joker', 'tieBreak'].includes(entry.kind) && !isCleared(entry);
  const events = (await loadMergePlans(db, ownerId, sides)).map(({ plan, ...event }) => ({
    ...event,
    rounds: plan ? plan.rounds.filter((round) => round.kept) : [],
    extras: plan ? plan.moved.filter(isExtra).map((entry) => entry.kind) : [],
  }));
  return { events };
}

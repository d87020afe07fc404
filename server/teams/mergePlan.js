import { isCleared } from '@tallyho/rules/entries';
import { planMerge } from '@tallyho/rules/merge';
import { sql } from 'kysely';
import { badRequest } from '../core/errors.js';
import { getTeam, refuseIfMerged } from './teams.js';

/** Each event that the duplicate is in, with a `plan` from `planMerge` where the survivor is in it too. */
export async function loadMergePlans(db, ownerId, { duplicateId, survivorId, duplicateRoundIds }) {
  for (const id of [duplicateId, survivorId]) refuseIfMerged(await getTeam(db, ownerId, id));
  if (duplicateId === survivorId) throw badRequest('Choose another team to merge into');

  const eventsOf = (teamId) => db.selectFrom('eventTeams').select('eventId').where('teamId', '=', teamId);
  const inSharedEvents = (table) =>
    db
      .selectFrom(table)
      .selectAll()
      .where('eventId', 'in', eventsOf(duplicateId).intersect(eventsOf(survivorId)));

  const events = await db
    .selectFrom('events')
    .select(['id', 'title', 'startsAt', 'timeZone', 'status', sql`id in ${eventsOf(survivorId)}`.as('shared')])
    .where('id', 'in', eventsOf(duplicateId))
    .orderBy('startsAt', 'desc')
    .execute();
  const rounds = await inSharedEvents('rounds').orderBy('index').execute();
  const entries = await inSharedEvents('scoreEntries').where('teamId', 'in', [duplicateId, survivorId]).execute();

  return events.map((event) => {
    const own = (rows) => rows.filter((row) => row.eventId === event.id);
    const sides = { duplicateId, survivorId, duplicateRoundIds };
    return { ...event, plan: event.shared && planMerge({ rounds: own(rounds), entries: own(entries), ...sides }) };
  });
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

import { entryKey } from '@tallyho/rules/entries';
import { MINUTE } from '@tallyho/rules/time';
import { sql } from 'kysely';
import { allowPauses } from '../core/transactions.js';
import { storeResults } from '../events/results.js';
import { changeTeams } from './changeTeams.js';
import { loadMergePlans } from './mergePlan.js';
import { getTeam } from './teams.js';

/** Where only the duplicate played, the survivor takes its place, with its table and its result. */
async function takeOverPlaces(db, { duplicateId, survivorId }, eventIds) {
  await sql`
    insert into event_teams (owner_id, event_id, team_id, table_label, arrival) overriding system value
    select owner_id, event_id, ${survivorId}, table_label, arrival from event_teams where team_id = ${duplicateId}
    on conflict (event_id, team_id) do update set table_label = coalesce(event_teams.table_label, excluded.table_label)
  `.execute(db);
  await sql`
    update event_results set team_id = ${survivorId} where team_id = ${duplicateId} and event_id = any(${eventIds})
  `.execute(db);
  // Gives these nights new stamps, so that their results are read again.
  await sql`update events set status = status where id = any(${eventIds})`.execute(db);
}

async function moveEntries(db, { duplicateId, survivorId }, events, soloEventIds) {
  function among(fate) {
    const pairs = events.flatMap(({ id, plan }) => plan?.[fate].map((entry) => [id, entryKey(entry)]) ?? []);
    const [eventIds, keys] = [pairs.map(([id]) => id), pairs.map(([, key]) => key)];
    return sql`(event_id, key) in (select * from unnest(${eventIds}::uuid[], ${keys}::text[]))`;
  }
  await sql`delete from score_entries where ${among('removed')}`.execute(db);
  for (const isMoved of [sql`event_id = any(${soloEventIds})`, among('moved')]) {
    await sql`
      update score_entries set team_id = ${survivorId}, key = replace(key, ${duplicateId}, ${survivorId})
      where team_id = ${duplicateId} and ${isMoved}`.execute(db);
  }
}

/** Sends the duplicate's late edits, and those of teams merged into it before, to the survivor or to be held. */
async function forwardLateEdits(db, { duplicateId, survivorId }, events) {
  const rounds = events.flatMap(({ plan }) => (plan ? plan.rounds : []));
  const droppedIds = rounds.filter((round) => round.kept === 'survivor').map((round) => round.roundId);
  await sql`
    with merged as (
      update teams set merged_into_id = ${survivorId}
      where id = ${duplicateId} or merged_into_id = ${duplicateId}
      returning id)
    insert into dropped_rounds (team_id, round_id)
    select merged.id, unnest(${droppedIds}::uuid[]) from merged
    on conflict do nothing`.execute(db);
}

/** Moves a duplicate's results to the survivor in one transaction, and gives the survivor. */
export function mergeTeams(deps, ownerId, sides) {
  async function merge(db) {
    // Years of shared nights are ranked again between two statements.
    await allowPauses(db, MINUTE);
    const events = await loadMergePlans(db, ownerId, sides);
    const soloEventIds = events.filter((event) => !event.shared).map((event) => event.id);
    await takeOverPlaces(db, sides, soloEventIds);
    await moveEntries(db, sides, events, soloEventIds);
    // Whatever of the duplicate's did not move goes with its places.
    await db.deleteFrom('eventTeams').where('teamId', '=', sides.duplicateId).execute();
    await forwardLateEdits(db, sides, events);
    const rerankedIds = events.filter(({ shared, status }) => shared && status === 'completed').map(({ id }) => id);
    await storeResults(db, rerankedIds);
    return getTeam(db, ownerId, sides.survivorId);
  }
  return changeTeams(deps, ownerId, [sides.duplicateId, sides.survivorId], merge, {
    tell: ['event_changed', 'scores'],
  });
}

/**
 * Scored night: `{event, entries}` with only what ranking takes. The event has `{id, tieBreakAnswer, rounds: [{id,
 * title, questionIds}], teams: [{teamId, name, colour}]}`, and an entry has no id, stamp, scorer or reason.
 */
import { setImmediate as serveOthers } from 'node:timers/promises';
import { sql } from 'kysely';
import { notFound } from '../core/errors.js';

// Entries that differ only in their team travel as one, so that ten years of marks take a few megabytes.
const selectPacked = (eventIds, teamIds) => sql`
  select json_build_object(
    'id', id,
    'tieBreakAnswer', tie_break_answer,
    'rounds', array(
      select json_build_object('id', rounds.id, 'title', rounds.title, 'questionIds', array(
        select question_id from event_questions where event_id = events.id and round_id = rounds.id
      ))
      from rounds where event_id = events.id order by index
    ),
    'teams', array(
      select json_build_object('teamId', team_id, 'name', name, 'colour', colour, 'arrival', arrival)
      from event_teams join teams on teams.id = team_id where event_id = events.id order by arrival
    ),
    'alike', array(
      select to_json(alike) from (
        select null as "teamId", kind, round_id as "roundId", question_id as "questionId", correct, wager,
          clue_index as "clueIndex", points, voided, guess, adjustment_id as "adjustmentId",
          array_agg(arrival) as arrivals
        from score_entries left join event_teams using (event_id, team_id)
        where event_id = events.id and ${teamIds ? sql`team_id = any(${teamIds}::uuid[])` : sql`true`}
        group by question_id, correct, points, round_id, wager, clue_index, voided, guess, adjustment_id, kind
      ) alike
    )
  )::text as packed
  from events where id = any(${eventIds}::uuid[])`;

function unpack({ packed }) {
  const { alike, ...event } = JSON.parse(packed);
  const teamIds = new Map(event.teams.map(({ arrival, teamId }) => [arrival, teamId]));
  const entries = [];
  // Each already has a `teamId`, since V8 is quickest at copying an object when no field is added.
  for (const { arrivals, ...entry } of alike) {
    for (const arrival of arrivals) entries.push({ ...entry, teamId: teamIds.get(arrival) });
  }
  return { event, entries };
}

/**
 * Any number of nights from one query, with every entry or those of `teamIds`. Only one is unpacked at a time, and live
 * rooms are served in between.
 */
export async function* scoredNights(db, eventIds, { teamIds } = {}) {
  for (const row of (await selectPacked(eventIds, teamIds).execute(db)).rows) {
    yield unpack(row);
    await serveOthers();
  }
}

export async function loadScoredNight(db, eventId) {
  const [row] = (await selectPacked([eventId]).execute(db)).rows;
  if (!row) throw notFound('event');
  return unpack(row);
}

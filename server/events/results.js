// A completed event's stored results: each team's and each question's. They change in the transaction that changes
// its status or its scores.
import { questionResults } from '@tallyho/rules/questionResults';
import { rankEvent } from '@tallyho/rules/rankings';
import { sql } from 'kysely';
import { scoredNights } from '../scores/scoredNights.js';

export async function clearResults(db, eventIds) {
  await sql`delete from event_results where event_id = any(${eventIds}::uuid[])`.execute(db);
  await sql`delete from question_results where event_id = any(${eventIds}::uuid[])`.execute(db);
}

/** Works the results out anew from the scores. */
export async function storeResults(db, eventIds) {
  const [ofTeams, ofQuestions] = [[], []];
  for await (const { event, entries } of scoredNights(db, eventIds)) {
    const eventId = event.id;
    const rankings = rankEvent(event, entries);
    for (const { teamId, rank, total } of rankings) ofTeams.push({ eventId, teamId, rank, total });
    for (const result of questionResults(event, entries, rankings)) ofQuestions.push({ eventId, ...result });
  }
  await clearResults(db, eventIds);
  await sql`
    insert into event_results (event_id, team_id, rank, total)
    select * from json_to_recordset(${JSON.stringify(ofTeams)})
      as ("eventId" uuid, "teamId" uuid, rank integer, total numeric)`.execute(db);
  await sql`
    insert into question_results (event_id, question_id, "right", teams)
    select * from json_to_recordset(${JSON.stringify(ofQuestions)})
      as ("eventId" uuid, "questionId" uuid, "right" integer, teams integer)`.execute(db);
}

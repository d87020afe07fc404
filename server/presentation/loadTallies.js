import { sql } from 'kysely';

/**
 * An event's entries with those that are alike added up: a team's right answers in a round arrive as one. They rank the
 * same, and take a tenth of the time to read. Answers to voided questions stay apart, for the rules to leave out.
 */
export async function loadTallies(db, eventId) {
  const { rows } = await sql`
    select coalesce(json_strip_nulls(json_agg(tally)), '[]') as entries
    from (
      select kind, team_id as "teamId", round_id as "roundId", correct, wager, clue_index as "clueIndex", voided, guess,
        case when question_id in (select question_id from score_entries where event_id = ${eventId} and voided)
          then question_id end as "questionId",
        sum(points) as points
      from score_entries
      where event_id = ${eventId}
      group by 1, 2, 3, 4, 5, 6, 7, 8, 9
    ) tally`.execute(db);
  return rows[0].entries;
}

import { sql } from 'kysely';

// A sheet counts when its round was marked answer by answer. A host may tick only the right answers, so an unmarked
// cell on such a sheet is a miss, and so is a blank sheet in a round that nobody entered as a total.
const selectStats = (questionIds, eventId) => sql`
  with asked as (
    select asked.event_id, asked.round_id, asked.question_id
    from event_questions asked
    join events on events.id = asked.event_id and events.status = 'completed'
    where ${eventId ? sql`asked.event_id = ${eventId}` : sql`asked.bank_question_id = any(${questionIds}::uuid[])`}
      and not exists (
        select from score_entries where event_id = asked.event_id and key = 'void:' || asked.question_id and voided
      )
  ), tallies as (
    select question_id, sheets.*
    from asked, lateral (
      select
        count(*) as teams,
        count(*) filter (where coalesce(answer.correct, answer.points > 0)) as "right",
        count(*) filter (where answer.correct is not null or answer.points <> 0) as marked
      from event_teams
      left join lateral (
        select correct, points from score_entries
        where event_id = asked.event_id and key = 'answer:' || event_teams.team_id || ':' || asked.question_id
        limit 1
      ) answer on true
      where event_teams.event_id = asked.event_id and (
        select points from score_entries
        where event_id = asked.event_id and key = 'roundTotal:' || event_teams.team_id || ':' || asked.round_id
      ) is null
    ) sheets
  )
  select question_id, sum("right") as "right", sum(teams) as teams from tallies where marked > 0 group by question_id`;

/** For each of these bank questions that a completed night marked: `{right, teams}`, over all such nights. */
export async function questionStats(db, questionIds) {
  const { rows } = await selectStats(questionIds).execute(db);
  return new Map(rows.map(({ questionId, ...stats }) => [questionId, stats]));
}

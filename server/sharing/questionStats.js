import { questionResults } from '@tallyho/rules/questionResults';
import { sql } from 'kysely';

// Entries are looked up by their keys, so that a question costs two index reads a team however long its night was.
const isEnteredAsTotal = (teamId) => sql`(
  select total.points from score_entries total
  where total.event_id = asked.event_id and total.key = 'roundTotal:' || ${sql.ref(teamId)} || ':' || asked.round_id
) is not null`;

// Some hosts tick only the right answers. So once a round has a mark, an unmarked cell in it is a miss.
const selectStats = (isWanted) => sql`
  select asked.question_id, sum(sheets.right) as "right", sum(sheets.teams) as teams
  from event_questions asked
  join events on events.id = asked.event_id and events.status = 'completed'
  cross join lateral (
    select count(*) as teams, count(*) filter (where (
      select coalesce(correct, points > 0) from score_entries
      where event_id = asked.event_id and key = 'answer:' || event_teams.team_id || ':' || asked.question_id
    )) as "right"
    from event_teams
    where event_teams.event_id = asked.event_id and not ${isEnteredAsTotal('event_teams.team_id')}
  ) sheets
  where ${isWanted}
    and (select voided from score_entries where event_id = asked.event_id and key = 'void:' || asked.question_id) is not true
    and case when sheets.teams > 0 then exists (
      select from score_entries mark
      where mark.event_id = asked.event_id and mark.round_id = asked.round_id and mark.kind = 'answer'
        and (mark.correct is not null or (mark.points is not null and mark.wager is null and mark.clue_index is null))
        and not ${isEnteredAsTotal('mark.team_id')}
    ) end
  group by asked.question_id`;

async function loadStats(db, isWanted) {
  const { rows } = await selectStats(isWanted).execute(db);
  return new Map(rows.map(({ questionId, ...stats }) => [questionId, stats]));
}

/** For each of these bank questions that a completed night marked: `{right, teams}`, over all such nights. */
export const questionStats = (db, questionIds) =>
  loadStats(db, sql`asked.bank_question_id = any(${questionIds}::uuid[])`);

/** How a completed night's questions fared, in the order asked. Voided ones and rounds entered as totals are left out. */
export async function nightQuestionStats(db, event) {
  const stats = await loadStats(db, sql`asked.event_id = ${event.id}`);
  return event.rounds
    .flatMap((round) =>
      round.questions.map(({ id, prompt, answer }, index) => ({
        questionId: id,
        roundTitle: round.title,
        number: index + 1,
        prompt,
        answer,
        ...stats.get(id),
      })),
    )
    .filter(({ questionId }) => stats.has(questionId));
}

/** Makes the stored counts agree with these entries of an event. One that is not completed passes none. */
export async function storeQuestionResults(db, event, entries) {
  await db.deleteFrom('questionResults').where('eventId', '=', event.id).execute();
  const rows = questionResults(event, entries).map((result) => ({ eventId: event.id, ...result }));
  if (rows.length > 0) await db.insertInto('questionResults').values(rows).execute();
}

import { inAskedOrder } from '@tallyho/rules/questionResults';
import { sql } from 'kysely';

/** For each of these bank questions that a completed night marked: `{right, teams}`, over all such nights. */
export async function questionStats(db, questionIds) {
  const { rows } = await sql`
    select question_id, sum("right") as "right", sum(teams) as teams from question_results
    where (event_id, question_id) in (
      select event_id, question_id from event_questions where bank_question_id = any(${questionIds}::uuid[])
    )
    group by question_id`.execute(db);
  return new Map(rows.map(({ questionId, ...stats }) => [questionId, stats]));
}

/** How a completed night's questions fared. */
export async function nightQuestionStats(db, event) {
  const results = db.selectFrom('questionResults').select(['questionId', 'right', 'teams']);
  return inAskedOrder(event, await results.where('eventId', '=', event.id).execute());
}

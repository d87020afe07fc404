import { sql } from 'kysely';

async function loadStats(db, isWanted) {
  const rows = await db
    .selectFrom('questionResults')
    .select(({ fn }) => ['questionId', fn.sum('right').as('right'), fn.sum('teams').as('teams')])
    .where(isWanted)
    .groupBy('questionId')
    .execute();
  return new Map(rows.map(({ questionId, ...stats }) => [questionId, stats]));
}

/** For each of these bank questions that a completed night marked: `{right, teams}`, over all such nights. */
export const questionStats = (db, questionIds) =>
  loadStats(
    db,
    sql`(event_id, question_id) in (
      select event_id, question_id from event_questions where bank_question_id = any(${questionIds}::uuid[])
    )`,
  );

/** How a completed night's questions fared, in the order asked. */
export async function nightQuestionStats(db, event) {
  const stats = await loadStats(db, sql`event_id = ${event.id}`);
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

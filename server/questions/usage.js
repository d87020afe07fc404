/**
 * Where the bank's questions are used. Use: `{eventId, title, venueName, startsAt, timeZone, status}`. A question was
 * asked once its event went live, and is planned until then.
 */
import { sql } from 'kysely';

const USE_FIELDS = ['title', 'venueName', 'startsAt', 'timeZone', 'status'];

const placesOf = (db) => db.selectFrom('eventQuestions').innerJoin('events', 'events.id', 'eventQuestions.eventId');

const holding = (questionIds) => sql`bank_question_id = any(${questionIds}::uuid[])`;
const wasAsked = sql`events.locked_at is not null`;
const askedOrPlanned = sql`(${wasAsked} or events.status <> 'cancelled')`;

/** A condition on `questions`: never asked, and in no night to come. */
export const neverUsed = (eb) =>
  eb.not(
    eb.exists(placesOf(eb).select('eventId').whereRef('bankQuestionId', '=', 'questions.id').where(askedOrPlanned)),
  );

/** A Map of question id to `{lastUsed?, plannedFor?}`, each the latest such use. */
export async function usesOf(db, questionIds) {
  const latest = await placesOf(db)
    .distinctOn(['bankQuestionId', 'asked'])
    .select(['bankQuestionId', wasAsked.as('asked'), 'eventId', ...USE_FIELDS])
    .where(holding(questionIds))
    .where(askedOrPlanned)
    .orderBy('bankQuestionId')
    .orderBy('asked')
    .orderBy('startsAt', 'desc')
    .execute();
  const uses = new Map();
  for (const { bankQuestionId, asked, ...use } of latest) {
    uses.set(bankQuestionId, { ...uses.get(bankQuestionId), [asked ? 'lastUsed' : 'plannedFor']: use });
  }
  return uses;
}

/** The events in these statuses that hold any of the questions, earliest first: uses, with `id` for `eventId`. */
export const eventsHolding = (db, questionIds, statuses) =>
  placesOf(db)
    .select(['events.id', ...USE_FIELDS])
    .where(holding(questionIds))
    .where('events.status', 'in', statuses)
    .groupBy('events.id')
    .orderBy('startsAt')
    .execute();

// Which questions stand where in an event.
import { correctionProblems, questionIdsOf } from '@tallyho/rules/events';
import { withQuestionMoved } from '@tallyho/rules/ordering';
import { conflict, notFound, refuseProblems } from '../core/errors.js';
import { changeEvent } from './changeEvent.js';
import { refuseIfOver, refuseIfRoundsFixed, refusePastLimits, roundOr404 } from './refusals.js';

const roundHolding = (event, questionId) => event.rounds.find((round) => round.questionIds.includes(questionId));

function roundHoldingOr404(event, questionId) {
  const round = roundHolding(event, questionId);
  if (!round) throw notFound('question');
  return round;
}

function refuseRepeats(event, questionIds) {
  const repeated = questionIds.find((id, place) => questionIds.indexOf(id) !== place);
  if (!repeated) return;
  const round = roundHolding(event, repeated);
  const where = round ? `, and this one is already in ${round.title}` : '';
  throw conflict('question_repeated', `A question can appear only once in an event${where}`, { questionId: repeated });
}

/** The lock keeps them from being deleted until the event has them. */
async function holdOwnQuestions(db, ownerId, questionIds) {
  const owned = db.selectFrom('questions').select('id').where('ownerId', '=', ownerId).where('id', 'in', questionIds);
  const found = await owned.orderBy('id').forKeyShare().execute();
  if (found.length < questionIds.length) throw notFound('question');
}

/** Gives some of an event's rounds exactly these questions, in order. `lists` maps a round's id to its question ids. */
export async function placeQuestions(db, event, lists) {
  const { id: eventId, ownerId } = event;
  const rounds = event.rounds.map((round) => ({ ...round, questionIds: lists.get(round.id) ?? round.questionIds }));
  refusePastLimits({ ...event, rounds });
  const staying = questionIdsOf({ rounds });
  refuseRepeats(event, staying);

  const leaving = questionIdsOf(event).filter((id) => !staying.includes(id));
  if (leaving.length > 0) {
    await db.deleteFrom('eventQuestions').where('eventId', '=', eventId).where('questionId', 'in', leaving).execute();
  }

  const rows = [...lists].flatMap(([roundId, questionIds]) =>
    questionIds.map((id, position) => ({ ownerId, eventId, roundId, position, questionId: id, bankQuestionId: id })),
  );
  if (rows.length === 0) return;
  await holdOwnQuestions(db, ownerId, [...lists.values()].flat());
  const newPlace = (eb) => ({ roundId: eb.ref('excluded.roundId'), position: eb.ref('excluded.position') });
  await db
    .insertInto('eventQuestions')
    .values(rows)
    .onConflict((clash) => clash.columns(['eventId', 'questionId']).doUpdateSet(newPlace))
    .execute();
}

/** Moves a question to a place in its own round or another. Gives where it now stands. */
export const moveQuestion = (deps, eventId, questionId, { roundId, position }) =>
  changeEvent(deps, eventId, async ({ db }, event) => {
    const from = roundHoldingOr404(event, questionId);
    const to = roundOr404(event, roundId ?? from.id);
    refuseIfRoundsFixed(event);
    const rounds = withQuestionMoved(event.rounds, { questionId, roundId: to.id, position });
    const lists = new Map([from, to].map(({ id, index }) => [id, rounds[index].questionIds]));
    await placeQuestions(db, event, lists);
    return { questionId, roundId: to.id, position: lists.get(to.id).indexOf(questionId) };
  });

export const removeQuestion = (deps, eventId, questionId) =>
  changeEvent(deps, eventId, async ({ db }, event) => {
    const round = roundHoldingOr404(event, questionId);
    refuseIfRoundsFixed(event);
    await placeQuestions(db, event, new Map([[round.id, round.questionIds.filter((id) => id !== questionId)]]));
  });

/** An empty correction takes it away. */
export const correctQuestion = (deps, eventId, questionId, text) =>
  changeEvent(deps, eventId, async ({ db }, event) => {
    roundHoldingOr404(event, questionId);
    refuseIfOver(event);
    const correction = text?.trim() || null;
    refuseProblems(correctionProblems({ correction }));
    const question = db
      .updateTable('eventQuestions')
      .where('eventId', '=', eventId)
      .where('questionId', '=', questionId);
    await question.set({ correction }).execute();
    return { questionId, correction };
  });

import { usualContent } from '@tallyho/rules/filling';
import { sql } from 'kysely';
import { notFound } from '../core/errors.js';
import { lockTeams } from './changeEvent.js';
import { createDraft } from './createDraft.js';
import { loadEvent, selectEventTeams } from './loadEvent.js';

const activeTeamsOf = (db, eventId) => selectEventTeams(db, eventId).where('archivedAt', 'is', null).execute();

/** The owner's teams that stand for these, each once, safe from merging until the transaction ends. */
async function holdTeams(db, ownerId, teams) {
  const ids = teams.map((team) => team.teamId);
  const rows = new Map((await lockTeams(db, ids)).map((row) => [row.id, row]));
  const standing = teams.map((team) => {
    const row = rows.get(team.teamId);
    if (row?.ownerId !== ownerId) throw notFound('team');
    return { ...team, teamId: row.mergedIntoId ?? row.id };
  });
  return [...new Map(standing.map((team) => [team.teamId, team])).values()];
}

/** A played night outlives questions that were since deleted, but a new one cannot take them. */
async function questionsStillInBank(db, eventId) {
  const rows = await db.selectFrom('eventQuestions').select('bankQuestionId').where('eventId', '=', eventId).execute();
  return new Set(rows.map((row) => row.bankQuestionId));
}

/** A correction still holds unless its question was mended in the bank since. */
const carryCorrections = (db, sourceId, copyId) =>
  sql`
    update event_questions as fresh set correction = source.correction
    from event_questions as source join questions on questions.id = source.bank_question_id
    where source.event_id = ${sourceId} and fresh.event_id = ${copyId} and fresh.question_id = source.question_id
      and source.correction is not null and fresh.correction is null and fresh.copy is null
      and (source.copy is null
        or source.copy @> jsonb_build_object('prompt', prompt, 'answer', answer, 'alternatives', alternatives))
  `.execute(db);

/** A new draft like an event, but for the given fields and `teams`. Its questions and tie-break come if asked for. */
export async function copyEvent(deps, eventId, { id, withQuestions, teams, ...fields }) {
  const copyId = await deps.db.transaction().execute(async (db) => {
    const source = await loadEvent({ ...deps, db }, eventId);
    const kept = withQuestions ? await questionsStillInBank(db, eventId) : new Set();
    const draftId = await createDraft(db, source.ownerId, {
      ...source,
      ...(!withQuestions && { tieBreakPrompt: null, tieBreakAnswer: null }),
      ...fields,
      id,
      teams: await holdTeams(db, source.ownerId, teams ?? (await activeTeamsOf(db, eventId))),
      rounds: source.rounds.map((round) => ({
        ...round,
        ...usualContent(source, round),
        questionIds: round.questionIds.filter((questionId) => kept.has(questionId)),
      })),
    });
    if (withQuestions) await carryCorrections(db, eventId, draftId);
    return draftId;
  });
  return loadEvent(deps, copyId);
}

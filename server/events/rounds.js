import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { roundProblems } from '@tallyho/rules/events';
import { withRoundMoved } from '@tallyho/rules/ordering';
import { tidy } from '@tallyho/rules/text';
import { sql } from 'kysely';
import { refuseProblems } from '../core/errors.js';
import { oneOr404 } from '../core/records.js';
import { changeEvent } from './changeEvent.js';
import { loadEvent } from './loadEvent.js';
import { refuseIfRoundsFixed, refusePastLimits, roundOr404 } from './refusals.js';
import { placeQuestions } from './roundQuestions.js';

/** The others, a round's standings and its break, can still be switched on the night. */
const FIXED_ONCE_LIVE = ['title', 'pointsPerQuestion', 'index', 'questionIds'];

export function roundColumns(round) {
  const columns = {
    title: tidy(round.title),
    pointsPerQuestion: round.pointsPerQuestion ?? null,
    showStandings: round.showStandings ?? true,
    breakAfter: round.breakAfter ?? false,
    usualCount: round.usualCount ?? null,
    usualCategory: round.usualCategory ?? null,
  };
  refuseProblems(roundProblems(columns));
  return columns;
}

function numberRounds(db, rounds) {
  const ids = rounds.map((round) => round.id);
  return db
    .updateTable('rounds')
    .set({ index: sql`array_position(${ids}::uuid[], id) - 1` })
    .where('id', '=', sql`any(${ids}::uuid[])`)
    .execute();
}

/** Like `changeEvent`, but gives the round as it then stands. */
const changeRound = (deps, eventId, roundId, change) =>
  changeEvent(deps, eventId, async (inTransaction, event) => {
    await change(inTransaction.db, event);
    return roundOr404(await loadEvent(inTransaction, eventId), roundId);
  });

export const addRound = (deps, eventId, { id = randomUUID(), questionIds, ...round }) =>
  changeRound(deps, eventId, id, async (db, event) => {
    if (event.rounds.some((other) => other.id === id)) return;
    refuseIfRoundsFixed(event);
    refusePastLimits(event, { rounds: 1 });
    const row = { id, eventId, index: event.rounds.length, ...roundColumns(round) };
    const insert = db.insertInto('rounds').values(row);
    await oneOr404(insert.onConflict((clash) => clash.column('id').doNothing()).returning('id'), 'round');
    const rounds = [...event.rounds, { ...row, questionIds: [] }];
    await placeQuestions(db, { ...event, rounds }, new Map([[id, questionIds]]));
  });

export const updateRound = (deps, eventId, roundId, changes) =>
  changeRound(deps, eventId, roundId, async (db, event) => {
    const round = roundOr404(event, roundId);
    const changed = { ...round, ...changes };
    const differs = (field) => !isDeepStrictEqual(changed[field], round[field]);
    if (FIXED_ONCE_LIVE.some(differs)) refuseIfRoundsFixed(event);
    await db.updateTable('rounds').set(roundColumns(changed)).where('id', '=', roundId).execute();
    if (differs('index')) await numberRounds(db, withRoundMoved(event.rounds, round, changed.index));
    if (differs('questionIds')) await placeQuestions(db, event, new Map([[roundId, changed.questionIds]]));
  });

/** Adds questions at the end of a round. Those that it has already stay where they are. */
export const addQuestions = (deps, eventId, roundId, questionIds) =>
  changeRound(deps, eventId, roundId, async (db, event) => {
    const round = roundOr404(event, roundId);
    refuseIfRoundsFixed(event);
    await placeQuestions(db, event, new Map([[roundId, [...new Set([...round.questionIds, ...questionIds])]]]));
  });

export const deleteRound = (deps, eventId, roundId) =>
  changeEvent(deps, eventId, async ({ db }, event) => {
    roundOr404(event, roundId);
    refuseIfRoundsFixed(event);
    const remaining = event.rounds.filter(({ id }) => id !== roundId);
    await db.deleteFrom('rounds').where('id', '=', roundId).execute();
    await numberRounds(db, remaining);
  });

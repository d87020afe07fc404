import { dealQuestions } from '@tallyho/rules/filling';
import { sql } from 'kysely';
import { matching } from '../questions/findQuestions.js';
import { changeEvent } from './changeEvent.js';
import { refuseIfRoundsFixed, refusePastLimits, roundOr404 } from './refusals.js';
import { placeQuestions } from './roundQuestions.js';

const asTable = (draws) =>
  sql`jsonb_to_recordset(${JSON.stringify(draws)}) as draw("roundId" uuid, count int, category text, difficulties int[])`;

/** A Map of round id to at most `limit` questions that suit its draw, in random order. Flagged ones are never drawn. */
async function drawCandidates(db, ownerId, draws, limit) {
  const unused = db
    .selectFrom('questions')
    .select(['id', 'category', 'difficulty'])
    .where('ownerId', '=', ownerId)
    .where('status', '<>', 'flagged')
    .where(matching({ unused: true }));
  const { rows } = await sql`
    with unused as materialized ${unused.orderBy(sql`random()`)}
    select "roundId", array(
      select id from unused
      where category = coalesce(draw.category, category) and difficulty = any(draw.difficulties)
      limit ${limit}
    ) as ids
    from ${asTable(draws)}`.execute(db);
  return new Map(rows.map(({ roundId, ids }) => [roundId, ids]));
}

const rememberDraws = (db, draws) =>
  sql`update rounds set usual_count = count, usual_category = category from ${asTable(draws)} where id = "roundId"`.execute(
    db,
  );

/**
 * Tops rounds up to their draws' counts, so a retry adds nothing more. Gives `{roundId, added, short}` for each, where
 * `short` is how many the bank could not supply.
 */
export const fillRounds = (deps, eventId, draws) =>
  changeEvent(deps, eventId, async ({ db }, event) => {
    const heldBy = (roundId) => roundOr404(event, roundId).questionIds;
    const needs = draws.map(({ roundId, count }) => ({ roundId, needed: Math.max(0, count - heldBy(roundId).length) }));
    const total = needs.reduce((sum, { needed }) => sum + needed, 0);
    refuseIfRoundsFixed(event);
    refusePastLimits(event, { questions: total });

    const candidates = await drawCandidates(db, event.ownerId, draws, total);
    const dealt = dealQuestions(needs.map((need) => ({ ...need, candidateIds: candidates.get(need.roundId) })));
    await placeQuestions(db, event, new Map([...dealt].map(([id, added]) => [id, [...heldBy(id), ...added]])));
    await rememberDraws(db, draws);
    return needs.map(({ roundId, needed }) => {
      const added = dealt.get(roundId).length;
      return { roundId, added, short: needed - added };
    });
  });

import { isCleared } from '@tallyho/rules/entries';
import { LIMITS } from '@tallyho/rules/limits';
import { rankEvent } from '@tallyho/rules/rankings';
import { z } from 'zod';
import { mapInBatches, sendLongList } from '../core/batches.js';
import { asList } from '../core/records.js';
import { forOwner, forStaff } from '../core/routeOptions.js';
import { id, paging, text } from '../core/shapes.js';
import { correctScores, receiveBatch } from './batches.js';
import { loadChanges } from './changes.js';
import { editValues, revision } from './editShape.js';
import { listHistory } from './history.js';
import { loadScoredNight } from './scoredNights.js';

// A full batch of adjustments, each with the longest reason, is over the usual megabyte.
const bodyLimit = 2 * 1024 * 1024;
const batchOf = (edit) =>
  z.object({ edits: z.array(edit).max(LIMITS.editsPerRequest), deviceId: text.max(LIMITS.nameLength).optional() });
const scorerOf = ({ caller, body }) => ({ updatedBy: caller.userId, deviceId: body.deviceId ?? null });

/** Only a device that follows revisions needs the cleared entries, for their stamps. */
const currentEntries = (entries, eventId) =>
  mapInBatches(
    entries.filter((entry) => !isCleared(entry)),
    (entry) => Object.assign(entry, { eventId, points: entry.points ?? null }),
  );

export default async function scoreRoutes(app, deps) {
  const { db, clock } = deps;

  app.post(
    '/events/:id/scores',
    { ...forStaff('Send score edits, each answered on its own', { body: batchOf(z.unknown()) }), bodyLimit },
    async (request) => {
      const answer = await receiveBatch(deps, request.params.id, request.body.edits, scorerOf(request));
      return { ...answer, serverTime: clock() };
    },
  );

  app.get(
    '/events/:id/scores',
    forStaff('List the score entries, or those changed since a revision', {
      querystring: z.object({ since: z.coerce.number().pipe(revision).optional() }),
    }),
    async ({ params, query }, reply) => {
      const { entries, ...changes } = await loadChanges(deps, params.id, query.since ?? 0);
      const items = query.since === undefined ? await currentEntries(entries, params.id) : entries;
      return sendLongList(reply, { ...asList(items), ...changes, serverTime: clock() });
    },
  );

  app.get('/events/:id/rankings', forStaff('Rank every registered team'), async ({ params }) => {
    const { event, entries } = await loadScoredNight(db, params.id);
    return asList(rankEvent(event, entries));
  });

  app.get(
    '/events/:id/history',
    forStaff('List every score edit, with who made it and when', {
      querystring: z.object({ teamId: id.optional(), ...paging }),
    }),
    ({ params, query }) => listHistory(db, params.id, query),
  );

  app.post(
    '/events/:id/score-corrections',
    { ...forOwner('Correct the scores of a completed event', { body: batchOf(editValues) }), bodyLimit },
    (request) => correctScores(deps, request.params.id, request.body.edits, scorerOf(request)),
  );
}

import { GRAPHIC_SIZES } from '@tallyho/rules/sharing';
import { z } from 'zod';
import { sendCsv } from '../core/csv.js';
import { asList } from '../core/records.js';
import { created, forAccount, forOwner } from '../core/routeOptions.js';
import { id, text } from '../core/shapes.js';
import { inSnapshot } from '../core/transactions.js';
import { loadEvent } from '../events/loadEvent.js';
import { loadNight, loadResults } from './nightResults.js';
import { publishEvent, publishLeague, unpublishEvent, unpublishLeague } from './publishing.js';
import { nightQuestionStats } from './questionStats.js';
import { scoreSheet } from './scoreSheet.js';
import { listShareAssets, saveShareAsset } from './shareAssets.js';

const shareAsset = z.object({
  imageKey: id,
  format: z.enum(Object.keys(GRAPHIC_SIZES)),
  description: text,
  edited: z.boolean().default(true),
  resultsVersion: text,
});

export default async function sharingRoutes(app, deps) {
  app.get('/events/:id/results', forOwner("Read a completed night's results, story and link"), ({ params }) =>
    loadResults(deps, params.id),
  );

  app.post('/events/:id/publish', forOwner("Publish a completed night's results"), ({ params }) =>
    publishEvent(deps, params.id),
  );

  app.delete('/events/:id/publish', forOwner("Unpublish a night's results"), ({ params }) =>
    unpublishEvent(deps, params.id),
  );

  app.post('/leagues/:id/publish', forAccount("Publish a league's table"), ({ caller, params }) =>
    publishLeague(deps, caller.userId, params.id),
  );

  app.delete('/leagues/:id/publish', forAccount("Unpublish a league's table"), ({ caller, params }) =>
    unpublishLeague(deps, caller.userId, params.id),
  );

  app.get('/events/:id/share-assets', forOwner('List the graphics that show the results as they stand'), ({ params }) =>
    listShareAssets(deps, params.id).then(asList),
  );

  app.post(
    '/events/:id/share-assets',
    forOwner('Keep an uploaded graphic with its description', { body: shareAsset }),
    created(({ caller, params, body }) => saveShareAsset(deps, caller.userId, params.id, body)),
  );

  app.get('/events/:id/question-stats', forOwner('List how many teams got each question right'), async ({ params }) =>
    asList(await nightQuestionStats(deps.db, await loadEvent(deps, params.id))),
  );

  app.get('/events/:id/scores.csv', forOwner("Export a night's scores"), async ({ params }, reply) => {
    const night = await inSnapshot(deps, (snapshot) => loadNight(snapshot, params.id));
    return sendCsv(reply, 'scores.csv', scoreSheet(night));
  });
}

import { negotiate } from '@fastify/accept-negotiator';
import { z } from 'zod';
import { forAnyone } from '../core/routeOptions.js';
import { inSnapshot } from '../core/transactions.js';
import { readImage } from '../media/images.js';
import { FONTS, readFont } from './fonts.js';
import { leaguePage } from './leaguePage.js';
import { createPageCache } from './pageCache.js';
import { renderPage } from './renderPage.js';
import { findPublicGraphic, resultsPage } from './resultsPage.js';

// A mangled link is only one more that leads nowhere.
const params = z.object({ publicSlug: z.string().regex(/^\w+$/).catch('') });

const HTML = 'text/html; charset=utf-8';

const sendUnavailable = (reply) =>
  reply
    .code(404)
    .type(HTML)
    .send(renderPage('unavailable', { title: 'Results not available', unfurl: null }));

export default async function publicRoutes(app, deps) {
  const pageFor = createPageCache();

  const servePage =
    ({ stampOf, render }) =>
    async ({ params: { publicSlug }, headers }, reply) => {
      // Checked again on the snapshot that is drawn: a night reopened a moment ago must not show its new marks.
      async function renderIfPublished(snapshot) {
        const stamp = await stampOf(snapshot, publicSlug);
        return stamp && render(snapshot, stamp);
      }
      const stamp = await stampOf(deps, publicSlug);
      const page = stamp && (await pageFor(stamp, () => inSnapshot(deps, renderIfPublished)));
      if (!page) return sendUnavailable(reply);

      const encoding = negotiate(headers['accept-encoding'], ['br', 'gzip']);
      if (encoding) reply.header('content-encoding', encoding);
      return reply
        .type(HTML)
        .header('vary', 'accept-encoding')
        .send(page[encoding ?? 'identity']);
    };

  app.get('/r/:publicSlug', forAnyone("A night's public results page", { params }), servePage(resultsPage));

  app.get('/l/:publicSlug', forAnyone("A league's public page", { params }), servePage(leaguePage));

  app.get('/r/:publicSlug/graphic', forAnyone("A published night's graphic", { params }), async (request, reply) => {
    const graphic = await findPublicGraphic(deps.db, request.params.publicSlug);
    if (!graphic) return sendUnavailable(reply);
    const { bytes, contentType } = await readImage(deps.db, graphic.imageKey);
    return reply.type(contentType).header('cross-origin-resource-policy', 'cross-origin').send(bytes);
  });

  const fontParams = z.object({ file: z.enum(FONTS.map((font) => font.file)) });
  app.get('/fonts/:file', forAnyone('A font of the public pages', { params: fontParams }), async (request, reply) =>
    reply
      .type('font/woff2')
      .header('cache-control', 'public, max-age=2592000')
      .send(await readFont(request.params.file)),
  );
}

import { HOUR, SECOND } from '@tallyho/rules/time';
import { z } from 'zod';
import { repeatChore } from '../core/chores.js';
import { notFound } from '../core/errors.js';
import { created, forAccount, forAnyone } from '../core/routeOptions.js';
import { id } from '../core/shapes.js';
import { inUploadTurn } from '../core/uploadTurns.js';
import { readImage, saveImage } from './images.js';
import { linkLifetime, mediaLink } from './mediaLinks.js';
import { sweepImages } from './sweep.js';
import { uploadedImage } from './uploadedImage.js';

const signedLink = z.object({ expires: z.coerce.number().default(0), signature: z.string().default('') });

export default async function mediaRoutes(app, deps) {
  repeatChore(app, deps, sweepImages, HOUR);

  app.post(
    '/media',
    forAccount('Upload an image, as the multipart field `file`'),
    created(async (request) => {
      const save = async () => saveImage(deps, request.caller.userId, await uploadedImage(request));
      const imageKey = await inUploadTurn(request, save);
      return { imageKey, imageUrl: mediaLink(deps, imageKey) };
    }),
  );

  app.get(
    '/media/:key',
    forAnyone('Fetch an image by its signed link', { params: z.object({ key: id }), querystring: signedLink }),
    async ({ params, query }, reply) => {
      const lifetime = linkLifetime(deps, params.key, query);
      if (lifetime === 0) throw notFound('image');
      const { bytes, contentType } = await readImage(deps.db, params.key);
      reply.header('cache-control', `private, immutable, max-age=${Math.floor(lifetime / SECOND)}`);
      // The signature is the permission, and the app may be served from another origin.
      reply.header('cross-origin-resource-policy', 'cross-origin');
      return reply.type(contentType).send(bytes);
    },
  );
}

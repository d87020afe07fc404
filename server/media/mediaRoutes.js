import { LIMITS } from '@tallyho/rules/limits';
import { HOUR, SECOND } from '@tallyho/rules/time';
import { z } from 'zod';
import { repeatChore } from '../core/chores.js';
import { badRequest, notFound, tooLarge } from '../core/errors.js';
import { created, forAccount, forAnyone } from '../core/routeOptions.js';
import { id } from '../core/shapes.js';
import { inUploadTurn } from '../core/uploadTurns.js';
import { readImage, saveImage } from './images.js';
import { linkLifetime, mediaLink } from './mediaLinks.js';
import { sweepImages } from './sweep.js';

const signedLink = z.object({ expires: z.coerce.number().default(0), signature: z.string().default('') });

const MULTIPART_FRAMING_BYTES = 16_384;
const overLimit = () => tooLarge(`An image can be at most ${LIMITS.imageBytes >> 20} MB`);

async function uploadedBytes(request) {
  // The parser would wait for the whole of an oversized file before refusing it.
  if (request.headers['content-length'] > LIMITS.imageBytes + MULTIPART_FRAMING_BYTES) throw overLimit();
  try {
    const file = await request.file({ limits: { fileSize: LIMITS.imageBytes, files: 1, fields: 10 } });
    if (file) return await file.toBuffer();
  } catch (error) {
    if (error.code === 'FST_REQ_FILE_TOO_LARGE') throw overLimit();
  }
  throw badRequest('Send one image, as the multipart field "file"');
}

export default async function mediaRoutes(app, deps) {
  repeatChore(app, deps, sweepImages, HOUR);

  app.post(
    '/media',
    forAccount('Upload an image, as the multipart field `file`'),
    created(async (request) => {
      const save = async () => saveImage(deps, request.caller.userId, await uploadedBytes(request));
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

import { existsSync } from 'node:fs';
import path from 'node:path';
import fastifyStatic from '@fastify/static';
import { Refusal } from './errors.js';

const HASHED_FILE = /^(_expo|assets)\//;

/** Serves the built web app under /app/. A path with no file extension is one of its screens. */
export const webApp = (webRoot) => async (app) => {
  // The root goes with each file. Given here, it would have to exist already.
  await app.register(fastifyStatic, { serve: false, preCompressed: true });

  app.get('/', (request, reply) => reply.redirect('/app/'));
  app.get('/app', (request, reply) => reply.redirect('/app/'));
  app.get('/tv', (request, reply) => reply.redirect('/app/tv'));
  app.get('/app/*', (request, reply) => {
    const file = request.params['*'];
    if (HASHED_FILE.test(file)) return reply.sendFile(file, webRoot, { maxAge: '1y', immutable: true });
    // So that the short addresses, / and /tv, open offline too.
    if (file === 'sw.js') reply.header('service-worker-allowed', '/');
    if (path.extname(file)) return reply.sendFile(file, webRoot);
    if (!existsSync(webRoot)) throw new Refusal(404, 'not_built', 'The web app is not built. Run "npm run build".');
    return reply.sendFile('index.html', webRoot);
  });
};

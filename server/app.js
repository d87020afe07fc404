import { readdir } from 'node:fs/promises';
import { maxHeaderSize } from 'node:http';
import path from 'node:path';
import autoload from '@fastify/autoload';
import compress from '@fastify/compress';
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import websocket from '@fastify/websocket';
import { LIMITS } from '@tallyho/rules/limits';
import { MINUTE } from '@tallyho/rules/time';
import Fastify from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { guardRoutes } from './core/access.js';
import { drainOnClose } from './core/draining.js';
import { ignoreEmptyInput } from './core/emptyInput.js';
import { handleError } from './core/errorHandler.js';
import { notFound } from './core/errors.js';
import { refuseLongLists } from './core/longLists.js';
import { limitRequests } from './core/requestLimits.js';
import { securityHeaders } from './core/securityHeaders.js';
import { loadSigner } from './core/signing.js';

// Answers are mostly the same ids and names over and over, so the quickest level does nearly all the good.
const COMPRESSION = { encodings: ['gzip'], zlibOptions: { level: 1 }, threshold: 8192, globalDecompression: false };

/** Every file named `…Routes.js` in an area's folder is a plugin, and gets the deps as its options. */
async function api(app, deps) {
  guardRoutes(app, deps);
  await limitRequests(app);
  ignoreEmptyInput(app);
  app.addHook('preValidation', async ({ body }) => refuseLongLists(body));
  await app.register(compress, COMPRESSION);
  for (const area of await readdir(import.meta.dirname, { withFileTypes: true })) {
    if (!area.isDirectory() || area.name === 'node_modules') continue;
    const dir = path.join(import.meta.dirname, area.name);
    app.register(autoload, { dir, dirNameRoutePrefix: false, matchFilter: /Routes\.js$/, options: deps });
  }
}

/**
 * Builds the server without listening. `web` is the plugin that serves the app, and `appOrigins` lists other origins
 * that it may be served from.
 *
 * Deps, which routes hand on to the work: `{db, bus, mailer, ai, clock, sign, publicUrl, log}`. `clock()` gives a Date,
 * and `ai` is null when no model is set.
 */
export async function buildApp({ web, appOrigins, trustProxy, logger = { level: 'warn' }, ...parts }) {
  const app = Fastify({
    logger,
    trustProxy,
    frameworkErrors: handleError,
    // Fastify would wait for ever on a client that has stalled, or that sends a byte at a time.
    connectionTimeout: 2 * MINUTE,
    requestTimeout: 10 * MINUTE,
    return503OnClosing: false,
    // Given here, they keep Fastify from loading its own.
    schemaController: {
      compilersFactory: { buildValidator: () => validatorCompiler, buildSerializer: () => serializerCompiler },
    },
    // A public link with a sentence pasted onto its end still gets a page.
    routerOptions: { maxParamLength: maxHeaderSize },
  });
  const deps = { ai: null, clock: () => new Date(), ...parts, sign: await loadSigner(parts.db), log: app.log };

  drainOnClose(app);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler((request, reply) => handleError(notFound('address'), request, reply));

  app.register(helmet, securityHeaders(deps.publicUrl));
  if (appOrigins) app.register(cors, { origin: appOrigins, methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'] });
  app.register(multipart);
  app.register(websocket, {
    options: { maxPayload: LIMITS.socketFrameBytes },
    // A bad frame is the sender's fault, and nothing for the log.
    errorHandler: (error, socket) => socket.terminate(),
  });
  app.register(api, deps);
  if (web) app.register(web);
  return app;
}

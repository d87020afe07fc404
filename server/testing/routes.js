import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { startServer } from '../start.js';
import { createTestDatabase } from './database.js';

/** Runs `start()`, and gives the `server` that it started with its `routes`: `{name, method, url, access, schema}`. */
export async function withRoutes(start) {
  const routes = [];
  function record({ fastify }) {
    fastify.addHook('onRoute', ({ method, url, config, schema }) => {
      if (method !== 'HEAD') routes.push({ name: `${method} ${url}`, method, url, access: config?.access, schema });
    });
  }
  subscribe('fastify.initialization', record);
  const server = await start().finally(() => unsubscribe('fastify.initialization', record));
  return { server, routes };
}

/** The routes alone, from a server that is started only to list them. */
export async function listRoutes() {
  const database = await createTestDatabase();
  const settings = { databaseUrl: database.url, publicUrl: 'http://localhost', host: '127.0.0.1', port: 0 };
  const { server, routes } = await withRoutes(() => startServer(settings));
  await server.app.close();
  await database.drop();
  return routes;
}

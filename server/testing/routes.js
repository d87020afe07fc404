import { subscribe, unsubscribe } from 'node:diagnostics_channel';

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

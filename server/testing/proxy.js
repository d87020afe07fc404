import { once } from 'node:events';
import net from 'node:net';
import { pipeline } from 'node:stream';
import pg from 'pg';

/** A TCP proxy on loopback. `cut()` ends its connections and refuses new ones until `restore()`. */
export async function startProxy(target) {
  const clients = new Set();
  let isCut = false;
  const server = net.createServer({ noDelay: true }, (client) => {
    if (isCut) return client.destroy();
    clients.add(client);
    pipeline(client, net.connect({ ...target, noDelay: true }), client, () => clients.delete(client));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function cut() {
    isCut = true;
    clients.forEach((client) => client.destroy());
  }

  return {
    port: server.address().port,
    cut,
    restore: () => void (isCut = false),
    close: () => (cut(), once(server.close(), 'close')),
  };
}

/** A proxy in front of PostgreSQL, with the `url` that leads through it. */
export async function startDatabaseProxy(databaseUrl) {
  const { host, port } = new pg.Client(databaseUrl);
  const proxy = await startProxy(host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port });
  const url = new URL(databaseUrl);
  url.searchParams.set('host', '127.0.0.1');
  url.searchParams.set('port', proxy.port);
  return { ...proxy, url: url.href };
}

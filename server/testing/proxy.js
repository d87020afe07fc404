import { once } from 'node:events';
import net from 'node:net';
import pg from 'pg';

/**
 * A TCP proxy on loopback. Until `restore()`, `cut()` ends its connections and refuses new ones, and `hang()` leaves
 * them open and silent. One that has hung never wakes, and neither end hears of the other's close.
 */
export async function startProxy(target) {
  const links = new Set();
  let fault = null;

  const end = (link) => link.ends.forEach((socket) => socket.destroy());
  function silence(link) {
    link.isHung = true;
    link.ends.forEach((socket) => socket.unpipe().resume());
  }

  const server = net.createServer({ noDelay: true, allowHalfOpen: true }, (client) => {
    const link = { ends: fault ? [client] : [client, net.connect({ ...target, noDelay: true })] };
    links.add(link);
    for (const socket of link.ends) {
      socket.on('error', () => link.isHung || end(link));
      socket.on('close', () => link.ends.every((other) => other.destroyed) && links.delete(link));
    }
    if (fault) fault(link);
    else client.pipe(link.ends[1]).pipe(client);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    port: server.address().port,
    cut: () => links.forEach((fault = end)),
    hang: () => links.forEach((fault = silence)),
    restore: () => void (fault = null),
    close: () => (links.forEach((fault = end)), once(server.close(), 'close')),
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

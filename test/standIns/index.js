// An in-memory API and an in-process socket, for running the app with no server. They take every decision from rules/,
// and contract.test.js holds them to the real server's answers. They have no co-hosts, imports, exports or model.
import { Refusal, notFound, unauthorized, unavailable } from '../../server/core/errors.js';
import { accountRoutes, signInRoutes } from './accountRoutes.js';
import { eventRoutes } from './eventRoutes.js';
import { leagueRoutes } from './leagueRoutes.js';
import { createNetwork } from './network.js';
import { displayRoutes, pairingRoutes } from './pairingRoutes.js';
import { questionRoutes } from './questionRoutes.js';
import { SERVER_URL, createStore, recordOf } from './records.js';
import { createRooms } from './rooms.js';
import { roundRoutes } from './roundRoutes.js';
import { scoreRoutes } from './scoreRoutes.js';
import { sharingRoutes } from './sharingRoutes.js';
import { teamRoutes } from './teamRoutes.js';

/** A route is named `METHOD /path/:kind`, followed by its status unless that is 200, or 204 for no answer. */
const compile = (routes, isPublic) =>
  Object.entries(routes).map(([name, handle]) => {
    const [method, path, status = 200] = name.split(' ');
    const pattern = new RegExp(`^${method} ${path.replace(/:(\w+)/g, '(?<$1>[\\da-f-]{36})')}$`);
    return { name, pattern, status: Number(status), isPublic, handle };
  });

export const ROUTES = [
  ...compile({ ...signInRoutes, ...pairingRoutes }, true),
  ...compile({ ...accountRoutes, ...leagueRoutes, ...teamRoutes, ...questionRoutes }),
  ...compile({ ...eventRoutes, ...roundRoutes, ...scoreRoutes, ...displayRoutes, ...sharingRoutes }),
];

/**
 * `serverUrl`, `fetch` and `WebSocket` are for `createServices`. `setNetwork` takes `online`, `offline`, `slow` or
 * `refusing`. Mail collects in `mails`, and calls that only the real server could answer in `unknownCalls`.
 */
export function createStandIns() {
  const store = createStore();
  const rooms = createRooms(store);
  const unknownCalls = [];

  /** A handler gets the caller's `account`, and each id in its path as that account's record. */
  function answer({ pathname, searchParams: query }, { method, headers, body: sent }) {
    const call = `${method} ${pathname}`;
    const route = ROUTES.find(({ pattern }) => pattern.test(call));
    if (!route) {
      unknownCalls.push(call);
      throw notFound('address');
    }
    const token = headers.authorization?.replace('Bearer ', '');
    const account = store.tokens.get(token);
    if (!account && !route.isPublic) throw unauthorized();

    const ids = Object.entries(route.pattern.exec(call).groups ?? {});
    const records = Object.fromEntries(ids.map(([kind, id]) => [kind, recordOf(account, kind, id)]));
    const body = typeof sent === 'string' ? JSON.parse(sent) : sent;
    const result = route.handle({ store, rooms, account, token, query, body, ...records });
    if (records.event && method !== 'GET' && !call.endsWith('/scores')) rooms.tell(records.event, 'event_changed');
    return result ? Response.json(result, { status: route.status }) : new Response(null, { status: 204 });
  }

  function respond(url, request, isRefusing) {
    try {
      if (isRefusing) throw unavailable('The server is busy. Try again in a moment.');
      return answer(new URL(url), request);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      const { statusCode: status, code, message, details } = error;
      return Response.json({ error: { code, message, details } }, { status });
    }
  }

  return { serverUrl: SERVER_URL, mails: store.mails, unknownCalls, ...createNetwork(respond, rooms.connect) };
}

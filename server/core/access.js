/**
 * Who may call what. Every route states one rule as `config.access`:
 * - `public`: anyone
 * - `account`: a signed-in user, on their own records
 * - `eventOwner`: the owner of the event `:id`
 * - `eventStaff`: its owner, or a co-host with that event's token
 */
import { findCaller } from '../accounts/tokens.js';
import { forbidden, notFound, unauthorized } from './errors.js';
import { id } from './shapes.js';

const RULES = ['public', 'account', 'eventOwner', 'eventStaff'];

async function ownsEvent(db, userId, eventId) {
  const owned = db.selectFrom('events').select('id').where('id', '=', eventId).where('ownerId', '=', userId);
  return Boolean(await owned.executeTakeFirst());
}

/** May this token do this to this event? Gives the caller or refuses, for routes and sockets alike. */
export async function authorize(deps, token, rule, rawEventId) {
  const caller = token && (await findCaller(deps, token));
  if (!caller) throw unauthorized();
  const isCoHost = caller.role === 'coHost';
  if (rule !== 'account') {
    const eventId = id.safeParse(rawEventId).data;
    const isTheirs =
      eventId && (isCoHost ? caller.eventId === eventId : await ownsEvent(deps.db, caller.userId, eventId));
    if (!isTheirs) throw notFound('event');
  }
  if (isCoHost && rule !== 'eventStaff') throw forbidden();
  return caller;
}

export const tokenOf = ({ headers }) => /^Bearer (\S+)$/i.exec(headers.authorization ?? '')?.[1];

/** Enforces each route's rule before its body is read, and sets `request.caller`. */
export function guardRoutes(app, deps) {
  app.decorateRequest('caller', null);
  app.addHook('onRoute', ({ method, url, config }) => {
    if (!RULES.includes(config?.access)) throw new Error(`${method} ${url} states no access rule`);
  });
  app.addHook('onRequest', async (request, reply) => {
    const { access } = request.routeOptions.config;
    reply.header('cache-control', 'no-store');
    if (access === 'public') return;
    request.caller = await authorize(deps, tokenOf(request), access, request.params.id);
  });
}

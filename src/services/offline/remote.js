import { LIMITS } from '@tallyho/rules/limits';
import { SECOND } from '@tallyho/rules/time';
import { ApiError } from '../apiClient.js';
import { eventService } from '../eventService.js';
import { roundService } from '../roundService.js';
import { scoreService } from '../scoreService.js';
import { teamService } from '../teamService.js';

const PROBE_PATIENCE = 4 * SECOND;

/** Every item of a list that comes in pages. */
export async function allPages(list) {
  const items = [];
  for (let page; !page || page.items.length === LIMITS.pageSize; items.push(...page.items)) {
    page = await list({ limit: LIMITS.pageSize, offset: items.length });
  }
  return items;
}

/** The calls that one account's nights make. Each tells `connection` how it went. */
export function createRemote({ api, connection, clock, deviceId, isOpen }) {
  const [events, scores, teams] = [eventService(api), scoreService(api), teamService(api)];

  function once(send) {
    // Or one account's marks would go out with the next one's token.
    if (!isOpen()) return Promise.reject(new ApiError(0, { code: 'signed_out', message: 'Sign in to continue' }));
    return connection.watch(send());
  }

  // A co-host's refused token has been dropped, and the account's own then tells what has become of the event.
  const call = (send) => once(send).catch((error) => (error.status === 401 ? once(send) : Promise.reject(error)));
  const timed = (send) => call(() => clock.learnFrom(send));

  const stepCalls = {
    goLive: (eventId) => events.changeStatus(eventId, { status: 'live', from: 'scheduled' }),
    addTeam: (eventId, { team }) => events.addTeam(eventId, team),
    removeTeam: (eventId, { teamId }, aliases) => events.removeTeam(eventId, aliases[teamId] ?? teamId),
    tieBreak: (eventId, { tieBreak }) => events.update(eventId, tieBreak),
    correction: roundService(api).correctQuestion,
  };

  return {
    probe: () => call(() => api.get('/health', { timeout: PROBE_PATIENCE })),
    teams: () => allPages((page) => call(() => teams.list({ ...page, archived: false }))),
    event: (eventId) => call(() => api.get(`/events/${eventId}`)),
    sendStep: (eventId, step, aliases) => call(() => stepCalls[step.type](eventId, step, aliases)),
    sendEdits: (eventId, edits) => timed(() => scores.send(eventId, edits, deviceId)),
    async changesSince(eventId, since) {
      const { items, ...changes } = await timed(() => scores.since(eventId, since));
      return { ...changes, entries: items };
    },
  };
}

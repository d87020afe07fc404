import { randomInt, randomUUID } from 'node:crypto';
import { canPresent } from '@tallyho/rules/eventStates';
import { CODE_ALPHABET, CODE_LENGTH, tidyCode } from '@tallyho/rules/pairing';
import { conflict, notFound } from '../../server/core/errors.js';
import { asList } from '../../server/core/records.js';
import { now } from './records.js';

/** Pairing: `{id, code, secret}`, and once it is claimed its `account`, `event` and `claimedAt`. */
function findPairing(store, matches) {
  const pairing = store.pairings.find(matches);
  if (!pairing) throw notFound('pairing');
  return pairing;
}

const asDisplay = ({ id, event, code, claimedAt }) => ({ id, eventId: event.id, code, claimedAt });

export const pairingRoutes = {
  'POST /pairings 201'({ store }) {
    const code = Array.from({ length: CODE_LENGTH }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');
    const secret = randomUUID();
    store.pairings.push({ id: randomUUID(), code, secret });
    return { code, secret };
  },

  'POST /pairings/poll'({ store, body }) {
    const { account, event } = findPairing(store, ({ secret }) => secret === body.secret);
    if (!event) return { eventId: null };
    const { id: eventId, title, venueName } = event;
    return { eventId, event: { title, venueName, hostName: account.user.displayName } };
  },
};

export const displayRoutes = {
  'POST /events/:event/displays 201'({ store, account, event, body }) {
    if (!canPresent(event.status)) throw conflict('not_presentable', 'This event cannot be shown on a display');
    const pairing = findPairing(store, ({ code, claimedAt }) => code === tidyCode(body.code) && !claimedAt);
    return asDisplay(Object.assign(pairing, { account, event, claimedAt: now() }));
  },

  'GET /events/:event/displays'({ store, rooms, event }) {
    const displays = store.pairings.filter((pairing) => pairing.event === event).map(asDisplay);
    return asList(displays.map((display) => ({ ...display, connected: rooms.hasDisplay(event, display.code) })));
  },
};

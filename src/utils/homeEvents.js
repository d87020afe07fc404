// Sorts what the server and this device know into the parts of Home.

const isUnderWay = ({ status }) => status === 'live' || status === 'scoringClosed';
const isToCome = ({ status }) => status === 'draft' || status === 'scheduled';
const soonestFirst = (a, b) => a.startsAt.localeCompare(b.startsAt);

/** `listed` is a query of the user's events. Until it has a fresh answer, the `stored` ones stand over it. */
export function ownEvents(listed, stored, userId) {
  const standIns = listed.data && !listed.error ? [] : stored.filter((event) => event.ownerId === userId);
  const byId = new Map([...(listed.data?.items ?? []), ...standIns].map((event) => [event.id, event]));
  const events = [...byId.values()].sort(soonestFirst);
  return { underWay: events.filter(isUnderWay).reverse(), upcoming: events.filter(isToCome) };
}

/** Without the server's list, the stored events that this device holds a co-host's token for stand in for it. */
export const coHostings = (received, stored, eventTokens) =>
  received.data?.items ??
  stored.filter((event) => eventTokens[event.id]).map((event) => ({ eventId: event.id, accepted: true, event }));

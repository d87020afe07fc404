// Sorts what the server and this device know into the parts of Home.

// Anyone may send an invitation, so they must not be able to bury the rest of Home.
const UNANSWERED_AT_ONCE = 3;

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
export function coHostings(received, stored, eventTokens) {
  const invitations =
    received.data?.items ??
    stored.filter((event) => eventTokens[event.id]).map((event) => ({ eventId: event.id, accepted: true, event }));
  const accepted = invitations.filter((invitation) => invitation.accepted);
  return [
    ...accepted.filter(({ event }) => isUnderWay(event)),
    ...invitations.filter((invitation) => !invitation.accepted).slice(0, UNANSWERED_AT_ONCE),
    ...accepted.filter(({ event }) => !isUnderWay(event)),
  ];
}

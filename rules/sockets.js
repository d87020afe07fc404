// What both ends of an event's socket agree on.
import { SECOND } from './time.js';

export const HEARTBEAT = 2 * SECOND;
export const LONGEST_SILENCE = 6 * SECOND;

/** The close code after which trying again is of no use: a wrong or ended token or pairing, or nothing to present. */
export const REFUSED = 4401;

/** The presentation state in a `state` or `slide` message that arrived at the time `now`. */
export function stateInMessage({ seq, slideIndex, slideKey, revealed, blanked, standingsPage, countdown }, now) {
  const running = countdown && { seconds: countdown.seconds, endsAt: now + countdown.remainingMs };
  return { seq, slideIndex, slideKey, revealed, blanked, standingsPage, countdown: running };
}

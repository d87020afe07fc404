// What both ends of an event's socket agree on.
import { SECOND } from './time.js';

export const HEARTBEAT = 2 * SECOND;
export const LONGEST_SILENCE = 6 * SECOND;

/** Close codes after which trying again is of no use. */
export const REFUSALS = {
  /** The token or the pairing is wrong or has ended, or the event is gone. */
  notAllowed: 4401,
  /** The event is a draft, or cancelled. */
  notPresentable: 4409,
};

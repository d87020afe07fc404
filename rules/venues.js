import { nameKey } from './text.js';

export const RECENT_NIGHTS = 6;

/** A regular played the venue's last night, or two of its recent ones. `recencies` are those played, 1 the last. */
export const isRegular = (recencies) => recencies.includes(1) || recencies.length >= 2;

export const findVenue = (venues, name) => venues.find((venue) => nameKey(venue.name) === nameKey(name));
